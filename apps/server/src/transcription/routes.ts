import { createRoute } from '@hono/zod-openapi';
import {
  fileResponseSchema,
  idParamsSchema,
  speechEngineSchema,
  transcribeRequestSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { createFileResponse } from '../files/fileRows';
import { type App, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { resumeFile } from './resumeRun';
import { transcribeAgain } from './transcribeAgain';

const getSpeechEngineRoute = createRoute({
  method: 'get',
  path: '/speech-engine',
  summary: 'Get the speech engine and its languages',
  responses: describeJsonResponses(speechEngineSchema),
});

const retryRoute = createRoute({
  method: 'post',
  path: '/files/{id}/retry',
  summary: 'Resume a failed or waiting transcription from its last checkpoint',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(fileResponseSchema),
});

const transcribeRoute = createRoute({
  method: 'post',
  path: '/files/{id}/transcribe',
  summary: 'Transcribe a ready or failed file again, as a new transcript version',
  request: { params: idParamsSchema, body: describeJsonBody(transcribeRequestSchema) },
  responses: describeJsonResponses(fileResponseSchema),
});

export function registerTranscriptionRoutes(
  app: App,
  { database, jobQueue, speechRecognizer }: Dependencies
): void {
  app.openapi(getSpeechEngineRoute, context => {
    const { engine, languages } = speechRecognizer;
    return context.json({ engine, languages }, 200);
  });

  app.openapi(retryRoute, async context => {
    const file = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      resumeFile(jobQueue, transaction, context.req.valid('param').id)
    );
    return context.json(createFileResponse(file), 200);
  });

  app.openapi(transcribeRoute, async context => {
    const file = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      transcribeAgain(
        jobQueue,
        transaction,
        context.req.valid('param').id,
        context.req.valid('json')
      )
    );
    return context.json(createFileResponse(file), 200);
  });
}
