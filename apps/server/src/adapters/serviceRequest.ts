import { z } from 'zod';

import { LoggableError } from '../logger';

/** Node's `fetch` waits no longer than this for response headers. */
const MAX_TIMEOUT_SEC = 300;

export const serviceUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
});
export const serviceTimeoutSchema = z.coerce.number().positive().max(MAX_TIMEOUT_SEC);

/** A server that the operator hosts. */
export interface Service {
  /** Names the service in error messages. */
  name: string;
  url: URL;
  apiKey?: string;
  timeoutSec: number;
}

export interface ServiceResponse {
  status: number;
  /** Can quote the request, so it must stay out of error messages. */
  text: string;
}

/** A failure that a later attempt can avoid: a timeout, a lost connection or an overload. */
export class ServiceUnavailableError extends LoggableError {}

/** Follows no redirect, so that a user's data reaches only the configured address. */
export async function postServiceRequest(
  { name, url, apiKey, timeoutSec }: Service,
  body: Blob | FormData,
  signal: AbortSignal
): Promise<ServiceResponse> {
  const timeoutSignal = AbortSignal.timeout(Math.ceil(timeoutSec * 1000));
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      body,
      redirect: 'manual',
      signal: AbortSignal.any([signal, timeoutSignal]),
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    signal.throwIfAborted();
    const outcome = timeoutSignal.aborted ? `timed out after ${timeoutSec} s` : 'failed';
    throw new ServiceUnavailableError(`The request to the ${name} ${outcome}`, { cause: error });
  }
}

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseJson<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
