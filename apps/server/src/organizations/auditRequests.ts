import { idSchema, type SyncPage } from '@quotepin/contracts';
import { uniq } from 'es-toolkit';
import type { Context, MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';

import type { AuditAction } from '../db/tables/organizations';
import type { Dependencies } from '../dependencies';
import type { AppEnvironment } from '../http/openApi';
import { recordAuditEvent } from './auditLog';
import { RECORD_EXPORT_OPERATION } from './routes';

const SYNC_OPERATION = 'GET /sync';

/** `POST /files` stands for an upload's parts, and the exports route records its own event. */
const SKIPPED_OPERATIONS = ['PUT /files/:id/parts/:n', RECORD_EXPORT_OPERATION];

/** Every other method is an edit. */
const ACTIONS_BY_METHOD: Record<string, AuditAction> = {
  GET: 'read',
  HEAD: 'read',
  DELETE: 'delete',
};

/** The operations whose method does not tell their action. */
const ACTIONS_BY_OPERATION: Record<string, AuditAction> = {
  'GET /account/export': 'export',
  'GET /files/:id/original': 'export',
  'POST /analyses': 'read',
  'POST /files/:id/purge': 'delete',
  'POST /auth/sign-out': 'sign_out',
  'DELETE /account/devices/:id': 'sign_out',
};

type ValidatedInput = { out: { json: Record<string, unknown> | undefined } };

/** Returns the UUIDs that the path and the body name. No other value can enter the log. */
function listRequestedIds({ req }: Context<AppEnvironment, string, ValidatedInput>): string[] {
  const body = req.valid('json');
  return [req.param('id'), body?.id, body?.fileId, body?.fileIds]
    .flat()
    .flatMap(value => idSchema.safeParse(value).data ?? []);
}

async function listSyncedFileIds(response: Response): Promise<string[]> {
  const { changes } = (await response.clone().json()) as SyncPage;
  const { transcripts = [], segments = [], citations = [] } = changes;
  return uniq([...transcripts, ...segments, ...citations].map(row => row.fileId));
}

/** Records each successful request of a member before its response is sent. */
export function auditRequests({ database }: Dependencies): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    await next();
    const { session } = context.var;
    if (!session.orgId || !context.res.ok) return;

    const { method } = context.req;
    const operation = `${method} ${routePath(context)}`;
    if (SKIPPED_OPERATIONS.includes(operation)) return;

    const isSync = operation === SYNC_OPERATION;
    const resourceIds = isSync ? await listSyncedFileIds(context.res) : listRequestedIds(context);
    if (isSync && resourceIds.length === 0) return;

    const action = ACTIONS_BY_OPERATION[operation] ?? ACTIONS_BY_METHOD[method] ?? 'edit';
    await recordAuditEvent(database, session, { action, operation, resourceIds });
  };
}
