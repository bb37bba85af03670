import { ERROR_STATUSES } from '@quotepin/contracts';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

import type { Logger } from '../logger';
import { ApiError } from './apiError';
import type { AppEnvironment } from './openApi';

export function throwValidationError(
  result: { success: true } | { success: false; error: z.ZodError }
): void {
  if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500)
    return new ApiError('invalid_request', error.message);
  if ('code' in error && error.code === 'ENOSPC')
    return new ApiError('storage_full', 'The media store has no free space');
  return new ApiError('internal_error', 'The request failed on the server');
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnvironment> {
  return (error, context) => {
    const { code, message } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500 && !context.env.incoming.readableAborted)
      logger.error({ error }, 'Request failed');
    return context.json({ error: { code, message } }, status);
  };
}
