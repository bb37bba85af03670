import type { ErrorCode } from '@quotepin/contracts';

import type { en } from './i18n/en';

/** A code of the API, or one that only the app raises and `i18n/en` has a message for. */
export type AppErrorCode = ErrorCode | keyof typeof en.errors;

/** An expected failure. `describeError` turns its code into the text that the user sees. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
