export const MAX_UNHELD_REQUESTS = 3;

/** Whether a customer already has as many requests with no card hold as one person may. */
export async function hasTooManyUnheld({ db, business }, userId) {
  const { count } = await db
    .selectFrom('jobs')
    .select((jobs) => jobs.fn.countAll().as('count'))
    .where('businessId', '=', business.id)
    .where('state', '=', 'open')
    .where('status', '=', 'requested')
    .where('bookedBy', '=', userId)
    .where('paymentState', 'in', ['unpaid', 'failed'])
    .executeTakeFirst();
  return count >= MAX_UNHELD_REQUESTS;
}
