import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { searchableText } from '#domain/text.js';
import { openForBusiness } from '../testing/business-day.js';
import { termRows } from './terms.js';

test('the index follows every change to a name, phone or address', async (t) => {
  const { server, owner, customer, book, move, act } = await openForBusiness(t, { containers: 3 });
  const byPhone = {
    by: owner,
    card: null,
    contactPhone: undefined,
    customer: { name: 'Pat Example', phone: '515-555-0142' },
  };
  const [open, closed, own] = [await book(byPhone), await book(byPhone), await book()];
  for (const job of [closed, own]) await move(owner, job, 'cancelled');
  await owner.patch(`/customers/${open.customerId}`, { name: 'Zoë Ñandú', phone: '515-555-0177' });
  await act(owner, open, 'details', { address: '9 Quince St, Austin TX 78701' });
  await customer.delete('/me');

  const count = async (list, q) => (await owner.get(`/${list}?q=${encodeURIComponent(q)}`)).items.length;
  const expected = { 'nandu zo': [2, 1], '0177': [2, 1], quin: [1, 0], pat: [0, 0], casey: [0, 0] };
  for (const [q, counts] of Object.entries(expected)) {
    assert.deepEqual([await count('jobs', q), await count('customers', q)], counts, q);
  }
  for (const [state, job] of Object.entries({ open, cancelled: closed })) {
    const found = async (q) => (await owner.get(`/jobs?state=${state}&q=${q}`)).items.map(({ id }) => id);
    assert.deepEqual([await found('nandu+zo'), await found('nandu+oe')], [[job.id], []], state);
  }
  const readAll = (table) => server.app.db.selectFrom(table).selectAll().execute();
  for (const table of ['jobs', 'customers']) {
    const indexed = (await readAll(table)).map((row) => termRows(table, row));
    assert.deepEqual(new Set(await readAll(indexed[0][0])), new Set(indexed.flatMap(([, rows]) => rows)));
  }
});

test('rare words, common ones and mixes of them each give exactly their matches, page after page', async (t) => {
  const { server, owner, book } = await openForBusiness(t);
  const { db } = server.app;
  await book();
  const sample = await db.selectFrom('jobs').selectAll().executeTakeFirst();
  const history = Array.from({ length: 4200 }, (_, index) => {
    const words = [index < 2160 && 'ana', index >= 2040 && 'pena', index % 30 === 0 && 'quince'];
    const searchText = searchableText(...words.filter(Boolean));
    return { ...sample, id: randomUUID(), number: 9000 - index, state: 'completed', searchText };
  });
  for (let start = 0; start < history.length; start += 200) {
    const jobs = history.slice(start, start + 200);
    const terms = jobs.flatMap((job) => termRows('jobs', job)[1]);
    await db.insertInto('jobs').values(jobs).execute();
    await db.insertInto('jobTerms').values(terms).execute();
  }

  for (const q of ['pena', 'quin', 'ana pen', 'pena quince']) {
    const matches = history.filter((job) => q.split(' ').every((word) => job.searchText.includes(word)));
    const first = await owner.get(`/jobs?q=${encodeURIComponent(q)}`);
    const second = await owner.get(`/jobs?q=${encodeURIComponent(q)}&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...second.items].map(({ number }) => number),
      matches.slice(0, 100).map(({ number }) => number),
      q,
    );
  }
});
