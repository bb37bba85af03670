import { open } from '@op-engineering/op-sqlite';

import type { Sqlite, SqlValue } from './sqlite';

export function createSqlite(): Sqlite {
  return {
    async openDatabase(directory, fileName) {
      const database = open({ location: directory, name: fileName });
      return {
        async execute(sql, parameters) {
          const { rawRows } = await database.executeRaw(sql, parameters);
          // The library's value type also allows BLOBs, which the schema does not use.
          return rawRows as SqlValue[][];
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
