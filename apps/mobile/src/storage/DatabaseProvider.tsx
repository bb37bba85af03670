import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect } from 'react';

import type { LocalDatabase } from './localDatabase';

export const DatabaseContext = createContext<LocalDatabase | null>(null);

interface DatabaseProviderProps {
  database: LocalDatabase;
  children: ReactNode;
}

/** Supplies the database to `useDatabaseQuery`, and reloads each query after a write to its tables. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactNode {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.subscribe(writtenTableNames => {
        void queryClient.invalidateQueries({
          predicate: ({ meta }) =>
            Array.isArray(meta?.tableNames) &&
            meta.tableNames.some(name => writtenTableNames.has(name)),
        });
      }),
    [database, queryClient]
  );
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
