import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { invariant } from 'es-toolkit';
import { useContext } from 'react';

import { DatabaseContext } from './DatabaseProvider';
import type { Queries } from './localDatabase';

interface DatabaseQuery<T> {
  /** The query's name and every value that `load` depends on. */
  key: unknown[];
  /** The tables that `load` reads. */
  tables: Table[];
  load(queries: Queries): Promise<T>;
}

/** Reads the local database, and again after each write to `tables`. Unchanged rows keep their identity. */
export function useDatabaseQuery<T>({ key, tables, load }: DatabaseQuery<T>): UseQueryResult<T> {
  const database = useContext(DatabaseContext);
  invariant(database, 'useDatabaseQuery requires a DatabaseProvider');
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(load),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
  });
}
