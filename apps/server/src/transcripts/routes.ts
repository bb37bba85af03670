import { createRoute } from '@hono/zod-openapi';
import {
  assignSpeakerRequestSchema,
  editSegmentRequestSchema,
  idParamsSchema,
  segmentResponseSchema,
  type TranscriptResponse,
  transcriptResponseSchema,
} from '@quotepin/contracts';

import type { Database } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import type { TranscriptRow } from '../db/tables/transcripts';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { assignSpeaker } from './assignSpeaker';
import { editSegment } from './editSegment';
import { getCurrentTranscript, getTranscript, listSegments } from './transcriptRows';

const getCurrentTranscriptRoute = createRoute({
  method: 'get',
  path: '/files/{id}/transcript',
  summary: 'Get the current transcript with its segments',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(transcriptResponseSchema),
});

const getTranscriptRoute = createRoute({
  method: 'get',
  path: '/transcripts/{id}',
  summary: 'Get a current or replaced transcript with its segments',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(transcriptResponseSchema),
});

const assignSpeakerRoute = createRoute({
  method: 'patch',
  path: '/transcripts/{id}/speakers',
  summary: 'Give many segments one speaker',
  request: { params: idParamsSchema, body: describeJsonBody(assignSpeakerRequestSchema) },
  responses: NO_CONTENT_RESPONSES,
});

const editSegmentRoute = createRoute({
  method: 'patch',
  path: '/segments/{id}',
  summary: 'Change the text or the speaker of a segment',
  request: { params: idParamsSchema, body: describeJsonBody(editSegmentRequestSchema) },
  responses: describeJsonResponses(segmentResponseSchema),
});

async function createTranscriptResponse(
  database: Database,
  transcript: TranscriptRow
): Promise<TranscriptResponse> {
  return transcriptResponseSchema.parse({
    transcript,
    segments: await listSegments(database, transcript.id),
  });
}

export function registerTranscriptRoutes(app: App, { database }: Dependencies): void {
  app.openapi(getCurrentTranscriptRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(
      await createTranscriptResponse(database, await getCurrentTranscript(database, file)),
      200
    );
  });

  app.openapi(getTranscriptRoute, async context => {
    const transcript = await getTranscript(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(await createTranscriptResponse(database, transcript), 200);
  });

  app.openapi(assignSpeakerRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      assignSpeaker(transaction, context.req.valid('param').id, context.req.valid('json'))
    );
    return context.body(null, 204);
  });

  app.openapi(editSegmentRoute, async context => {
    const segment = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      editSegment(transaction, context.req.valid('param').id, context.req.valid('json'))
    );
    return context.json(segmentResponseSchema.parse({ segment }), 200);
  });
}
