// Random working days against the real server. MODEL_STEPS and MODEL_SEED choose a longer or another run.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { auditBooks, readBooks, shortfalls } from '../testing/audit.js';
import { openWorld, stepArbitrary } from '../testing/random-steps.js';

const STEPS_PER_RUN = 150;
const steps = Number(process.env.MODEL_STEPS ?? 900);
const seed = Number(process.env.MODEL_SEED ?? 20270301);

const FIXED_FOR_EVER = ['number', 'lines', 'parties', 'subtotalCents', 'taxCents', 'totalCents'];

const billsOf = ({ jobs }) => new Map(jobs.map(({ id, totalCents }) => [id, totalCents]));

async function playAndAudit(world, step, before) {
  const today = world.today();
  const outcome = await world.play(step, before);
  const books = await readBooks(world.server.app.db);
  auditBooks(books, world.provider);
  for (const invoice of before.invoices) {
    const now = books.invoices.find(({ id }) => id === invoice.id);
    for (const key of FIXED_FOR_EVER) assert.equal(now[key], invoice[key], 'an issued invoice changed');
  }

  if (step.kind === 'mistake') assert.deepEqual(billsOf(books), billsOf(before), 'a mistake changed a bill');

  // Only time, or a container left at a cancelled job, may leave a day short.
  const isFactOfLife = step.kind === 'wait' || outcome === 'kept';
  const wasShort = shortfalls(before, today);
  for (const [day, count] of isFactOfLife ? [] : shortfalls(books, today)) {
    assert.ok(count <= (wasShort.get(day) ?? 0), `${step.kind} overbooked ${day}`);
  }
  if (isFactOfLife) await world.expectAlertIfShort(books);
  return { books, outcome };
}

test(`the books balance after each of ${steps} random steps`, async (t) => {
  const done = {};
  const run = fc.array(stepArbitrary, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
  const property = fc.asyncProperty(run, async (sequence) => {
    const world = await openWorld();
    try {
      let books = await readBooks(world.server.app.db);
      for (const step of sequence) {
        const played = await playAndAudit(world, step, books);
        books = played.books;
        if (played.outcome === 'done') done[step.kind] = (done[step.kind] ?? 0) + 1;
      }
      await world.letProviderRecover();
      books = await readBooks(world.server.app.db);
      assert.deepEqual(
        books.payments.filter(({ step }) => step),
        [],
        'every payment settles by itself',
      );
      auditBooks(books, world.provider);
    } finally {
      await world.server.close();
    }
  });
  await fc.assert(property, {
    seed,
    numRuns: Math.ceil(steps / STEPS_PER_RUN),
    endOnFailure: true,
    unbiased: true,
  });
  t.diagnostic(`Steps that went through: ${JSON.stringify(done)}`);
  for (const kind of ['book', 'advance', 'swap', 'refund', 'weigh', 'cancel', 'extend', 'pay', 'mistake'])
    assert.ok(done[kind] > 0, `no ${kind} went through`);
});
