import * as analysisOperations from '../analysis/operations';
import * as bookmarkOperations from '../bookmarks/operations';
import * as exportOperations from '../export/operations';
import * as libraryOperations from '../library/operations';
import type { QueueOperation } from '../sync/queueOperation';
import { uploadOperation } from '../sync/uploadOperation';
import * as templateOperations from '../templates/operations';
import * as transcriptOperations from '../transcript/operations';
import * as trashOperations from '../trash/operations';

/** A feature's `operations.ts` exports queue operations only, and imports nothing from React Native. */
export const QUEUE_OPERATIONS: QueueOperation[] = Object.values({
  uploadOperation,
  ...analysisOperations,
  ...bookmarkOperations,
  ...exportOperations,
  ...libraryOperations,
  ...templateOperations,
  ...transcriptOperations,
  ...trashOperations,
});
