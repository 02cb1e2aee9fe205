import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as numberReceipts } from '../db/migrations/010-receipt-numbers.js';
import { up as nameInvoices } from '../db/migrations/013-shared-payments.js';
import { openForBusiness } from '../testing/business-day.js';
import { DECLINED_CARD, GOOD_CARD } from '../testing/hauler.js';

async function paidAtSecondTry(context) {
  const hauler = await openForBusiness(context);
  const { owner, customer, book, act, takeTo } = hauler;
  const job = await book({ card: DECLINED_CARD });
  await act(customer, job, 'pay', await customer.post('/cards', GOOD_CARD));
  await takeTo(job, 'accepted');
  const numbers = async () =>
    (await owner.get(`/jobs/${job.id}/documents`)).items
      .filter(({ kind }) => kind.endsWith('receipt'))
      .map(({ number }) => number);
  return { ...hauler, job, numbers };
}

test("a job's receipts are numbered without gaps, whatever was declined", async (t) => {
  const { owner, provider, job, act, numbers } = await paidAtSecondTry(t);
  provider.faults.authorize.push('decline');
  await act(owner, job, 'fees', { label: 'Tire', cents: 2000 });
  await act(owner, job, 'pay', { method: 'cash', amountCents: 2165 });
  await act(owner, job, 'refund', { amountCents: 100, reason: 'Late' });
  assert.deepEqual(await numbers(), ['R-1001-1', 'R-1001-2', 'R-1001-3']);
});

test('a receipt from release 0.1.0 keeps its number, and the next ones follow it', async (t) => {
  const { server, owner, provider, job, act, numbers } = await paidAtSecondTry(t);
  provider.faults.capture.push('error');
  await act(owner, job, 'fees', { label: 'Tire', cents: 2000 });
  const { db } = server.app;
  await db.schema.dropIndex('payments_receipt').execute();
  // Every later column goes too: PostgreSQL's kept plans fail if the columns come back in another order.
  for (const column of ['receiptNumber', 'invoiceNumbers'])
    await db.schema.alterTable('payments').dropColumn(column).execute();

  await numberReceipts(db);
  await nameInvoices(db);
  assert.deepEqual(await numbers(), ['R-1001-2']);
  await server.advance({ minutes: 1 });
  await act(owner, job, 'refund', { amountCents: 100, reason: 'Late' });
  assert.deepEqual(await numbers(), ['R-1001-2', 'R-1001-3', 'R-1001-4']);
});
