import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#domain/localization/index.js';
import { i18n } from '../platform/localization.js';
import { createStorage, startServer } from '../testing/harness.js';
import { createHauler } from '../testing/hauler.js';
import { startProcess } from '../testing/process.js';

const letters = (count) => 'x'.repeat(count);

function photoOf(bytes) {
  const form = new FormData();
  form.set('photo', new Blob([Buffer.alloc(bytes)]), 'big.jpg');
  return form;
}

test('each limit on size is refused by name, by a server with a 128 MB heap', async (t) => {
  const storage = await createStorage();
  const server = await startProcess(t, { ...storage.env, NODE_OPTIONS: '--max-old-space-size=128' });
  t.after(storage.remove);
  const { owner, customer, book, bookingBody } = await createHauler(server);
  const job = await book({ instructions: letters(500) });
  const zips = Array.from({ length: 5001 }, (_, index) => String(10_000 + index));
  const cases = [
    [owner, 'PATCH', '/rules', { terms: letters(300_000) }, /256 kB/],
    [owner, 'POST', '/photos', photoOf(16 * 1024 * 1024), /15 MB/],
    [customer, 'POST', '/jobs', bookingBody({ instructions: letters(501) }), /500 characters/],
    [customer, 'PATCH', '/me', { name: letters(121) }, /120 characters/],
    [
      owner,
      'POST',
      `/jobs/${job.id}/status`,
      { status: 'declined', reason: letters(2001) },
      /2,000 characters/,
    ],
    [owner, 'POST', '/zones', { name: 'Everywhere', zips }, /5,000/],
    [owner, 'GET', '/jobs?limit=201', undefined, /200/],
    [owner, 'GET', '/reports/jobs.csv?from=2020-01-01&to=2026-01-01', undefined, /5 years/],
  ];
  await Promise.all(
    [...cases, ...cases, ...cases].map(async ([person, method, url, body, sentence]) => {
      assert.match((await person.refused(method, url, body)).message, sentence, url);
    }),
  );
  assert.equal((await owner.get(`/jobs/${job.id}`)).status, 'requested');
});

test('requests a minute are counted for each person', async (t) => {
  const server = await startServer(t, { env: { REQUESTS_PER_MINUTE: '5' } });
  const [busy, quiet] = [await server.signIn('busy@example.com'), await server.signIn('quiet@example.com')];
  for (let count = 0; count < 5; count += 1) await busy.get('/me');
  const { status, message } = await busy.refused('GET', '/me');
  assert.deepEqual([status, /5 requests a minute/.test(message)], [429, true]);
  assert.equal((await quiet.send('GET', '/me')).status, 200);
});

for (const [TRUST_PROXY, expected] of [
  ['127.0.0.1', [200, 200, 200]],
  ['', [200, 200, 429]],
]) {
  test(`a forwarded address ${TRUST_PROXY ? 'counts behind a trusted proxy' : 'is ignored with no proxy set'}`, async (t) => {
    const { anonymous } = await startServer(t, { env: { REQUESTS_PER_MINUTE: '2', TRUST_PROXY } });
    const statuses = [];
    for (const host of [1, 2, 3]) {
      statuses.push(
        (await anonymous.send('GET', '/config', undefined, { 'x-forwarded-for': `203.0.113.${host}` }))
          .status,
      );
    }
    assert.deepEqual(statuses, expected);
  });
}

test("every one of the server's sentences is in each language, with the same blanks", () => {
  const blanksOf = (node, prefix) =>
    typeof node === 'string'
      ? [[prefix, [...new Set(node.match(/(?<=\{\{)\w+/g))].sort()]]
      : Object.entries(node).flatMap(([key, child]) => blanksOf(child, `${prefix}.${key}`));
  const [english, ...others] = LANGUAGES.map((language) =>
    Object.fromEntries(blanksOf(i18n.getResourceBundle(language, 'translation'), '')),
  );
  for (const other of others) assert.deepEqual(other, english);
});
