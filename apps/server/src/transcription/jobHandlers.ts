import { getFilePrefix } from '../adapters/media-store/mediaKeys';
import type { Dependencies } from '../dependencies';
import { findFile } from '../files/fileRows';
import { createJobHandler, type JobHandler } from '../jobs/jobDefinition';
import type { FilePayload } from '../jobs/payloads';
import {
  assembleTranscriptJob,
  decodeLongMediaJob,
  decodeMediaJob,
  deleteChunkAudioJob,
  resumeWaitingFilesJob,
  sweepWaitingFilesJob,
  transcribeChunkJob,
} from '../jobs/transcriptionJobs';
import { assembleTranscript } from './assembleTranscript';
import { getRunPrefix } from './chunkAudio';
import { findPendingChunk } from './chunkRows';
import { decodeMedia } from './decodeMedia';
import { failRun } from './endRun';
import { resumeWaitingFiles, sweepWaitingFiles } from './resumeRun';
import { transcribeChunk } from './transcribeChunk';

const DECODE_CONCURRENCY = 2;

/**
 * A purge removes the rows and the media under a running job. The job then ends without an error,
 * and deletes what it stored after the purge.
 */
function createPipelineHandler<Payload extends FilePayload>(
  { database, mediaStore }: Dependencies,
  handler: JobHandler<Payload>
): JobHandler {
  return createJobHandler({
    ...handler,
    async runJob(payload, signal) {
      const { ownerId, fileId } = payload;
      const [outcome] = await Promise.allSettled([handler.runJob(payload, signal)]);
      const isPurged = !(await findFile(database, ownerId, fileId));
      if (isPurged) await mediaStore.deleteObjects(getFilePrefix({ ownerId, id: fileId }));
      else if (outcome.status === 'rejected') throw outcome.reason;
    },
  });
}

export function createTranscriptionJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    ...[decodeMediaJob, decodeLongMediaJob].map(definition =>
      createPipelineHandler(dependencies, {
        definition,
        concurrency: DECODE_CONCURRENCY,
        runJob: (payload, signal) => decodeMedia(dependencies, payload, signal),
        handleFailure: payload => failRun(dependencies, payload, 'processing_failed'),
      })
    ),
    createPipelineHandler(dependencies, {
      definition: transcribeChunkJob,
      concurrency: dependencies.speechRecognizer.concurrency,
      runJob: (payload, signal) => transcribeChunk(dependencies, payload, signal),
      async handleFailure(payload) {
        const isPending = await findPendingChunk(dependencies.database, payload);
        await failRun(
          dependencies,
          payload,
          isPending ? 'speech_engine_failed' : 'processing_failed'
        );
      },
    }),
    createPipelineHandler(dependencies, {
      definition: assembleTranscriptJob,
      runJob: payload => assembleTranscript(dependencies, payload),
      handleFailure: payload => failRun(dependencies, payload, 'processing_failed'),
    }),
    createJobHandler({
      definition: deleteChunkAudioJob,
      runJob: payload => dependencies.mediaStore.deleteObjects(getRunPrefix(payload)),
    }),
    createJobHandler({
      definition: resumeWaitingFilesJob,
      runJob: ({ ownerId }) => resumeWaitingFiles(dependencies, ownerId),
    }),
    createJobHandler({
      definition: sweepWaitingFilesJob,
      runJob: () => sweepWaitingFiles(dependencies),
    }),
  ];
}
