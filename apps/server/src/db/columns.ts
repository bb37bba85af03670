import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as the API's ISO 8601 string. */
export const dateTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const NOW = sql<string>`now()`;
