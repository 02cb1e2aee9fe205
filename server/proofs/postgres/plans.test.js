import assert from 'node:assert/strict';
import test from 'node:test';
import { sql } from 'kysely';
import { closeAfter, connect } from '../../db/connect.js';
import { precompile } from '../../db/precompile.js';
import { createStorage } from '../../testing/harness.js';

const echo = (name, options) =>
  precompile((db, slot) => db.selectNoFrom(sql`${slot('text')}::text`.as(name)), options);

test('a hot query is prepared once, and still answers with each call’s own values', async (context) => {
  const { env, remove } = await createStorage();
  context.after(remove);
  const [kept, passing] = [echo('kept'), echo('passing', { keepPlan: false })];

  async function check(connection) {
    for (const text of ['one', "it's two"]) {
      assert.deepEqual(await kept(connection, { text }), [{ kept: text }]);
      assert.deepEqual(await passing(connection, { text }), [{ passing: text }]);
    }
    const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
    assert.deepEqual(rows, [{ statement: 'select $1::text as "kept"' }]);
  }
  await closeAfter(await connect({ databaseUrl: env.DATABASE_URL }), (db) => db.connection().execute(check));
});
