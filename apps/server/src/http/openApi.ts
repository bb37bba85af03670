import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { errorResponseSchema } from '@quotepin/contracts';
import type { z } from 'zod';

import packageJson from '../../package.json';
import type { Session } from './session';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { session: Session };
}
export type App = OpenAPIHono<AppEnvironment>;

interface JsonContent<Schema extends z.ZodType> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function describeJson<Schema extends z.ZodType>(
  description: string,
  schema: Schema
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

const ERROR_RESPONSE = describeJson('The request was refused', errorResponseSchema);

export const NO_CONTENT_RESPONSES = { 204: { description: 'Success' }, '4XX': ERROR_RESPONSE };

export const BINARY_RESPONSES = {
  200: { description: 'The bytes of the resource' },
  '4XX': ERROR_RESPONSE,
};

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema
): JsonContent<Schema> & { required: true } {
  return { ...describeJson('The request body', schema), required: true };
}

export function describeJsonResponses<Schema extends z.ZodType>(
  schema: Schema
): { 200: JsonContent<Schema>; '4XX': typeof ERROR_RESPONSE } {
  return { 200: describeJson('Success', schema), '4XX': ERROR_RESPONSE };
}

/** The document requires a bearer token on every route. A public route declares `security: []`. */
export function registerOpenApiRoute(app: App): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Quotepin API', version: packageJson.version },
    security: [{ accessToken: [] }],
  });
}
