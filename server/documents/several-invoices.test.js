import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { openForBusiness } from '../testing/business-day.js';

test('a payment that goes to several invoices names them all, on its receipt and in the export', async (t) => {
  const { owner, jobAt, act, day } = await openForBusiness(t);
  const customer = { name: 'Pat Cash', phone: '512-555-0110' };
  const job = await jobAt('accepted', { by: owner, card: null, customer });
  await act(owner, job, 'pay', { method: 'cash', amountCents: 10000 });
  await act(owner, job, 'fees', { label: 'Concrete', cents: 20000 });
  // As much as the rental's whole invoice, though part of it pays for the fee.
  await act(owner, job, 'pay', { method: 'check', amountCents: 43300 });
  await act(owner, job, 'pay', { method: 'cash', amountCents: 11650 });

  const { items } = await owner.get(`/jobs/${job.id}/documents`);
  const { id } = items.find(({ number }) => number === 'R-1001-2');
  const { facts, totals } = await owner.get(`/documents/${id}`);
  assert.deepEqual(
    facts.filter(({ label }) => label.startsWith('Invoice')),
    [{ label: 'Invoices', value: 'INV-0001, INV-0002' }],
  );

  const rows = parse(await owner.get(`/reports/payments.csv?from=${day(0)}&to=${day(0)}`), { fromLine: 2 });
  assert.deepEqual(
    rows.map(([, invoice]) => invoice),
    ['INV-0001', 'INV-0001, INV-0002', 'INV-0002'],
  );
  assert.deepEqual(
    totals.map(({ cents }) => cents),
    rows[1].slice(-3).map((dollars) => Math.round(dollars * 100)),
  );
});
