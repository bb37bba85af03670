import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { once } from 'es-toolkit';

import type { Sqlite, SqlValue } from '../../apps/mobile/src/native/sqlite';

const loadSqlite = once(() => initializeSqlite());

/** In memory. After a reload, the pull and the queue fill the database again. */
export const browserSqlite: Sqlite = {
  async openDatabase() {
    const database = new (await loadSqlite()).oo1.DB();
    return {
      execute: async (sql, parameters) =>
        database.selectArrays(sql, parameters.length > 0 ? parameters : undefined) as SqlValue[][],
      close: async () => database.close(),
    };
  },
};
