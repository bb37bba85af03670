import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except, every } from 'hono/combine';

import { ApiError } from './apiError';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_SUBTITLE_BODY_BYTES = 16 * 1024 * 1024;
const PART_PATH = '/files/:id/parts/:n';
const SUBTITLE_PATH = '/files/:id/transcript';

function limitBody(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: context => {
      // The rest of the body stays unread, so the connection cannot carry another request.
      context.header('Connection', 'close');
      throw new ApiError('request_too_large', `The request body exceeds ${maxSize} bytes`);
    },
  });
}

/** An upload part is exempt: its route streams the body and checks the exact size. */
export function limitJsonBody(): MiddlewareHandler {
  return every(
    except(PART_PATH, limitBody(MAX_SUBTITLE_BODY_BYTES)),
    except([PART_PATH, SUBTITLE_PATH], limitBody(MAX_JSON_BODY_BYTES))
  );
}
