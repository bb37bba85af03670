import { z } from 'zod';

import { ACCOUNT_ERROR_STATUSES } from './account';
import { ANALYSIS_ERROR_STATUSES } from './analysis';
import { AUTH_ERROR_STATUSES } from './auth';
import { FILE_ERROR_STATUSES } from './files';
import { REVIEW_ORDER_ERROR_STATUSES } from './reviewOrders';
import { SUBTITLE_ERROR_STATUSES } from './subtitles';
import { TRANSCRIPT_ERROR_STATUSES } from './transcripts';

/** Every API error code with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  storage_full: 507,
  ...ACCOUNT_ERROR_STATUSES,
  ...ANALYSIS_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...FILE_ERROR_STATUSES,
  ...REVIEW_ORDER_ERROR_STATUSES,
  ...SUBTITLE_ERROR_STATUSES,
  ...TRANSCRIPT_ERROR_STATUSES,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
  }),
});
