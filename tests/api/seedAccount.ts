import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { CONTRACT_CLIP_PATH } from '../support/mediaFixtures';
import { SUBTITLES, TEMPLATE_CONTENT } from './routeRequests';

/** The transcript, the title and the template of a seeded account all hold this word. */
export const PRIVATE_WORD = 'confidential';

/** Creates a user with one resource of each kind. */
export async function seedAccount(server) {
  const client = await server.signIn();
  const { id: fileId } = await client.uploadFile(
    await readFile(CONTRACT_CLIP_PATH),
    { title: PRIVATE_WORD },
    SUBTITLES
  );
  await client.waitForTranscription(fileId);
  const { transcript, segments } = await client.fetchJson('GET', `/files/${fileId}/transcript`);
  const { analysis } = await client.runAnalysis({ mode: 'quotes', fileIds: [fileId] });
  const { devices } = await client.fetchJson('GET', '/account/devices');
  const ids = {
    email: client.profile.email,
    fileId,
    transcriptId: transcript.id,
    segmentId: segments[0].id,
    analysisId: analysis.id,
    deviceId: devices[0].id,
    uploadId: randomUUID(),
    bookmarkId: randomUUID(),
    templateId: randomUUID(),
    orderId: randomUUID(),
  };
  await client.startUpload({ id: ids.uploadId, sizeBytes: 5 });
  await client.fetchJson('POST', '/bookmarks', { id: ids.bookmarkId, fileId, timeMs: 0 });
  await client.fetchJson('PUT', `/templates/${ids.templateId}`, {
    ...TEMPLATE_CONTENT,
    name: PRIVATE_WORD,
    mutationId: randomUUID(),
  });
  await client.fetchJson('POST', '/review-orders', { id: ids.orderId, fileId });
  return { client, ids };
}
