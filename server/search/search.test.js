import assert from 'node:assert/strict';
import { test } from 'node:test';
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
