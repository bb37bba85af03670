import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Returns a commander argument parser that validates with `schema`. */
export function createArgumentParser<T>(schema: z.ZodType<T>): (value: string) => T {
  return value => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join('; '));
  };
}
