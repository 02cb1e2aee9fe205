import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './precompile.js';

// Counts and sums would come back as text. Ours are cents and rows, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A statement with a name is planned once for each connection. Planning a job's queries takes longer than running them.
class PreparingClient extends pg.Client {
  query(text, ...rest) {
    return super.query({ text, name: statementNames.get(text) }, ...rest);
  }
}

export function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A machine that vanishes in mid-write would otherwise keep its business locked for the others.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a query that only looks costly, such as a search, takes ten times as long as running it.
    onConnect: (client) => client.query('set jit = off'),
  });
  // With no listener, a dropped connection would end the process. The query that needed it fails by itself.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn(`Database connection lost: ${error.message}`)),
  );
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
