import { getFilePrefix } from '../adapters/media-store/mediaKeys';
import type { Dependencies } from '../dependencies';
import {
  clearAbandonedUploadsJob,
  deleteFileMediaJob,
  purgeExpiredTrashJob,
} from '../jobs/fileJobs';
import { createJobHandler, type JobHandler } from '../jobs/jobDefinition';
import { clearAbandonedUploads } from './clearAbandonedUploads';
import { purgeExpiredTrash } from './purgeExpiredTrash';

export function createFilePurgeJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createJobHandler({
      definition: deleteFileMediaJob,
      runJob: ({ ownerId, fileId }) =>
        dependencies.mediaStore.deleteObjects(getFilePrefix({ ownerId, id: fileId })),
    }),
    createJobHandler({
      definition: purgeExpiredTrashJob,
      runJob: () => purgeExpiredTrash(dependencies),
    }),
    createJobHandler({
      definition: clearAbandonedUploadsJob,
      runJob: () => clearAbandonedUploads(dependencies),
    }),
  ];
}
