import { precompile } from '../db/precompile.js';

export const MAX_UNHELD_REQUESTS = 3;

const countUnheld = precompile((db, slot) =>
  db
    .selectFrom('jobs')
    .select((jobs) => jobs.fn.countAll().as('count'))
    .where('businessId', '=', slot('businessId'))
    .where('state', '=', 'open')
    .where('status', '=', 'requested')
    .where('bookedBy', '=', slot('userId'))
    .where('paymentState', 'in', ['unpaid', 'failed']),
);

/** Whether a customer already has as many requests with no card hold as one person may. */
export async function hasTooManyUnheld({ db, business }, userId) {
  const [{ count }] = await countUnheld(db, { businessId: business.id, userId });
  return count >= MAX_UNHELD_REQUESTS;
}
