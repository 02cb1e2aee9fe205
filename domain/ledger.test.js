import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planCredit, standingBill } from './ledger.js';
import { sumOf, taxOn } from './money.js';

fc.configureGlobal({ seed: 20270301, numRuns: 500 });
const RATE = 8.25;
const cents = fc.integer({ min: 1, max: 200_000 });

const paper = (subtotalCents, taxCents, fields) => ({
  lines: [{ cents: subtotalCents }],
  subtotalCents,
  taxCents,
  totalCents: subtotalCents + taxCents,
  ...fields,
});

test("a standing bill's lines add up to what was charged, less credits and void invoices", () => {
  const charges = fc.array(fc.record({ cents, state: fc.constantFrom('issued', 'paid', 'void') }));
  fc.assert(
    fc.property(charges, fc.array(fc.record({ cents })), (charged, credited) => {
      const invoices = charged.map((one, index) =>
        paper(one.cents, taxOn(one.cents, RATE), { id: index + 1, state: one.state }),
      );
      for (const credit of credited) {
        const plan = planCredit({ invoices }, credit.cents, RATE);
        invoices.push(
          ...plan.map((one) => paper(one.subtotalCents, one.taxCents, { invoiceId: one.invoice.id })),
        );
      }
      const bill = standingBill({ invoices });
      const standing = charged.filter(({ state }) => state !== 'void');
      assert.equal(bill.subtotalCents, Math.max(0, sumOf(standing, 'cents') - sumOf(credited, 'cents')));
      assert.equal(sumOf(bill.lines, 'cents'), bill.subtotalCents);
      assert.equal(bill.subtotalCents + bill.taxCents, bill.totalCents);
    }),
  );
});
