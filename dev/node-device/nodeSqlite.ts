import Database from 'better-sqlite3';

import type { Sqlite, SqlValue } from '../../apps/mobile/src/native/sqlite';

export interface NodeSqlite extends Sqlite {
  openConnectionCount: number;
}

export function createNodeSqlite(): NodeSqlite {
  const sqlite: NodeSqlite = {
    openConnectionCount: 0,
    async openDatabase(directory, fileName) {
      const database = new Database(`${directory}/${fileName}`);
      sqlite.openConnectionCount++;
      return {
        async execute(sql, parameters) {
          const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
          if (statement.reader) return statement.raw().all(...parameters);
          statement.run(...parameters);
          return [];
        },
        async close() {
          database.close();
          sqlite.openConnectionCount--;
        },
      };
    },
  };
  return sqlite;
}
