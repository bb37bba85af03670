import { z } from 'zod';

// With the `u` flag, \p{Surrogate} matches only unpaired surrogates. PostgreSQL stores neither.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** The base of every string that a request carries. */
export const textSchema = z
  .string()
  .refine(text => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Contains NUL or a lone surrogate');

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** For a write without a body. The server applies each `mutationId` once. */
export const mutationQuerySchema = z.object({ mutationId: idSchema.optional() });

export const dateTimeSchema = z.iso.datetime();

/** The fields of every row that `GET /sync` delivers. A higher `changeSequence` is a newer state. */
export const syncedEntitySchema = z.object({ id: idSchema, changeSequence: z.int() });
