import { pickBy } from 'es-toolkit';
import type { z } from 'zod';

import { LoggableError } from './logger';

/** A fault in the environment. An entry point prints its message as one line and exits. */
export class ConfigError extends LoggableError {}

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const result = schema.safeParse(pickBy(environment, value => value !== ''));
  if (result.success) return result.data;
  throw new ConfigError(
    result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ')
  );
}
