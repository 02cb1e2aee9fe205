import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums would come back as text. Ours are cents and rows, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(connectionString, log) {
  const pool = new pg.Pool({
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
