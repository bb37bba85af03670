import type { ErrorCode } from '@quotepin/contracts';

/** A refusal that the client receives as `{error: {code, message}}`, with the code's HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message);
  }
}
