import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

class ImmediateDriver extends SqliteDriver {
  // Taking the write lock at once means that a transaction never fails halfway for want of it.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function sqliteDialect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new LRUCache({ max: 1000, memoMethod: (query) => connection.prepare(query) });
  const config = {
    database: { prepare: (query) => statements.memo(query), close: () => connection.close() },
  };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new ImmediateDriver(config) });
}
