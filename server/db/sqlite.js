import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

class ImmediateDriver extends SqliteDriver {
  constructor(config) {
    super(config);
    this.database = config.database;
  }

  // SQLite itself rolls back a commit that the disk refused. Failing here would hide that cause.
  async rollbackTransaction(connection) {
    if (this.database.isInTransaction()) await super.rollbackTransaction(connection);
  }

  // Taking the write lock at once means that a transaction never fails halfway for want of it.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrations extends SqliteAdapter {
  // Kysely would migrate outside a transaction, and a crash could then leave half a schema.
  get supportsTransactionalDdl() {
    return true;
  }
}

/** `journal: 'delete'` keeps the database in its one file. */
export function sqliteDialect(file, { readonly = false, journal = 'wal' } = {}) {
  const connection = new Database(file, { readonly });
  if (!readonly) connection.pragma(`journal_mode = ${journal}`);
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // A checkpoint holds up the write that meets it. At the default of 1,000 pages, one booking in fifteen would.
  connection.pragma('wal_autocheckpoint = 8000');

  const statements = new LRUCache({ max: 1000, memoMethod: (query) => connection.prepare(query) });
  const config = {
    database: {
      prepare: (query) => statements.memo(query),
      isInTransaction: () => connection.inTransaction,
      close: () => connection.close(),
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrations(),
  });
}
