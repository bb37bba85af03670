import type { FailureCode } from '@quotepin/contracts';

import { LoggableError } from '../../logger';

/** A defect of the uploaded file itself, which another attempt cannot fix. */
export class MediaError extends LoggableError {
  constructor(readonly code: FailureCode) {
    super(`The media was rejected with failure code ${code}`);
  }
}
