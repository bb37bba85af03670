import { randomUUID } from 'node:crypto';

import { createTestEmail, TEST_PASSWORD } from '../support/testClient';

export const SUBTITLES = {
  format: 'vtt',
  content: 'WEBVTT\n\n00:00.000 --> 00:02.000\nThe contract is confidential.\n',
};
export const TEMPLATE_CONTENT = {
  field: 'Legal',
  name: 'Digest',
  description: '',
  prompt: '',
  sections: [{ heading: 'Dates', question: 'When?' }],
};

const FILE_FIELDS = {
  title: 'Interview',
  tag: 'Case',
  language: 'en',
  speakerCount: 2,
  mediaType: 'audio',
  source: 'imported',
  sizeBytes: 5,
  durationSec: 1,
  createdAt: '2026-01-01T00:00:00Z',
};

/** A well-formed request for each route that needs no access token. */
export function createPublicRequests() {
  const email = createTestEmail();
  const credentials = { email, password: TEST_PASSWORD, deviceName: 'Phone' };
  const identity = {
    identityToken: 'token',
    nonce: 'nonce',
    displayName: 'Name',
    deviceName: 'Phone',
  };
  return {
    'GET /health': {},
    'GET /auth/methods': {},
    'POST /auth/password': { body: credentials },
    'POST /auth/refresh': { body: { refreshToken: 'token' } },
    'POST /auth/password-reset/code': { body: { email } },
    'POST /auth/password-reset': { body: { ...credentials, code: '12345678' } },
    'POST /auth/apple': { body: identity },
    'POST /auth/google': { body: identity },
    'POST /auth/organization/provider': { body: { email } },
    'POST /auth/organization': { body: { ...identity, email } },
  };
}

/** A well-formed request for each route that acts on the caller's account and names no resource. */
export function createAccountRequests({ email }) {
  return {
    'GET /account': {},
    'PATCH /account': { body: { displayName: 'Name', vocabulary: ['term'] } },
    'DELETE /account': { body: { confirmationEmail: email } },
    'GET /account/export': {},
    'GET /account/devices': {},
    'POST /auth/sign-out': {},
    'POST /auth/email-verification/code': {},
    'POST /auth/email-verification': { body: { code: '12345678' } },
    'GET /billing/plans': {},
    'GET /billing/payment-instructions': {},
    'GET /billing/entitlement': {},
    'PUT /billing/plan-request': { body: { plan: 'pro' } },
    'GET /search': { query: { q: 'contract' } },
    'GET /speech-engine': {},
    'GET /sync': { query: { cursor: '0', waitSec: 0 } },
    'GET /templates': {},
  };
}

/** A well-formed request for each route that names a resource. `id` fills the `{id}` of the path. */
export function createResourceRequests(ids) {
  const { fileId, uploadId } = ids;
  const mutationId = randomUUID();
  return {
    'DELETE /account/devices/{id}': { id: ids.deviceId },
    'POST /files': { body: { ...FILE_FIELDS, id: uploadId } },
    'PUT /files/{id}/parts/{n}': { id: uploadId, body: Buffer.from('bytes') },
    'PUT /files/{id}/transcript': { id: uploadId, body: SUBTITLES },
    'POST /files/{id}/complete': { id: uploadId },
    'GET /files/{id}': { id: fileId },
    'PATCH /files/{id}': { id: fileId, body: { mutationId, title: 'Title', tag: 'Tag' } },
    'DELETE /files/{id}': { id: fileId },
    'POST /files/{id}/restore': { id: fileId, query: { mutationId } },
    'POST /files/{id}/purge': { id: fileId },
    'POST /files/{id}/retry': { id: fileId },
    'POST /files/{id}/transcribe': {
      id: fileId,
      body: { mutationId, language: 'en', speakerCount: 2 },
    },
    'POST /files/{id}/exports': { id: fileId, body: { mutationId } },
    'GET /files/{id}/original': { id: fileId },
    'GET /files/{id}/playback': { id: fileId },
    'GET /files/{id}/clip': { id: fileId, query: { startMs: 0 } },
    'GET /files/{id}/search': { id: fileId, query: { q: 'contract' } },
    'GET /files/{id}/review-quote': { id: fileId },
    'GET /files/{id}/transcript': { id: fileId },
    'GET /transcripts/{id}': { id: ids.transcriptId },
    'PATCH /transcripts/{id}/speakers': {
      id: ids.transcriptId,
      body: { mutationId, speaker: 'Name', segmentIndexes: [0] },
    },
    'PATCH /segments/{id}': {
      id: ids.segmentId,
      body: {
        mutationId,
        baseVersion: 1,
        baseText: 'Old',
        text: 'New',
        speaker: 'Name',
        resolvedConflictIds: [mutationId],
      },
    },
    'POST /bookmarks': { body: { id: randomUUID(), fileId, timeMs: 0 } },
    'DELETE /bookmarks/{id}': { id: ids.bookmarkId },
    'PUT /templates/{id}': { id: ids.templateId, body: { ...TEMPLATE_CONTENT, mutationId } },
    'DELETE /templates/{id}': { id: ids.templateId },
    'POST /analyses': {
      body: {
        id: randomUUID(),
        mode: 'template',
        templateId: 'minutes',
        fileIds: [fileId],
        prompt: 'Prompt',
        topic: 'contract',
      },
    },
    'GET /analyses/{id}': { id: ids.analysisId },
    'DELETE /analyses/{id}': { id: ids.analysisId },
    'POST /review-orders': { body: { id: randomUUID(), fileId } },
    'GET /review-orders/{id}': { id: ids.orderId },
    'DELETE /review-orders/{id}': { id: ids.orderId },
  };
}

/** Returns the method, path and body that `TestClient.sendRequest` takes. */
export function formatRequest(operation, { id, query, body }) {
  const [method, pathPattern] = operation.split(' ');
  const path = pathPattern
    .replace('{id}', () => encodeURIComponent(String(id).toWellFormed()))
    .replace('{n}', '1');
  return [method, `${path}?${new URLSearchParams(query)}`, body];
}
