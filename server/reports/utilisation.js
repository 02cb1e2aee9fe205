import { dayIn } from '#domain/business-time.js';
import { addDays, daysBetween, earlier, later } from '#domain/dates.js';
import { isOut } from '#domain/job-status.js';
import { HOLDING } from '../jobs/queries.js';

// A container counts for a day by where it is when that day ends. So one that is picked up and dropped again
// on the same day counts once, and a day of maintenance is a day that ends in the shop.
const daysWithin = ({ from, to }, start, until) =>
  Math.max(0, daysBetween(later(start, from), earlier(addDays(to, 1), until)));

const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

const rentals = ({ db, business }) =>
  db
    .selectFrom('jobs')
    .select(['pickedUpDate', 'deliveredDate', (row) => row.fn.countAll().as('count')])
    .where('businessId', '=', business.id)
    .where('deliveredDate', 'is not', null)
    .groupBy(['pickedUpDate', 'deliveredDate']);

/** Counts of the rentals that ended in `part`, by their real dates. */
export const rentalsEnded = (scope, part) =>
  rentals(scope).where('pickedUpDate', '>=', part.from).where('pickedUpDate', '<=', part.to).execute();

/** The rentals that had begun by `day` and were not over on it. */
async function rentalsRunningPast(scope, day) {
  const since = await rentals(scope)
    .where('pickedUpDate', '>', day)
    .where('deliveredDate', '<=', day)
    .execute();
  const holding = await scope.db
    .selectFrom('jobs')
    .select(['status', 'stranded', 'deliveredDate'])
    .where('businessId', '=', scope.business.id)
    .where(HOLDING)
    .execute();
  const stillOut = holding.filter((job) => isOut(job) && job.deliveredDate);
  return [...since, ...stillOut.map(({ deliveredDate }) => ({ deliveredDate, count: 1 }))];
}

async function daysInService({ db, business }, range) {
  const ours = (table) => db.selectFrom(table).selectAll().where('businessId', '=', business.id).execute();
  const owned = total(await ours('containers'), ({ createdAt }) =>
    daysWithin(range, dayIn(business.timezone, createdAt)),
  );
  return (
    owned - total(await ours('outages'), ({ fromDate, untilDate }) => daysWithin(range, fromDate, untilDate))
  );
}

const toOneDecimal = (amount, whole) => (whole > 0 ? Math.round((10 * amount) / whole) / 10 : null);

/** How hard the fleet worked. `ended` is `rentalsEnded` for the range. Days still to come don't count. */
export async function fleetUse(scope, { from, to }, ended) {
  const range = { from, to: earlier(to, scope.today) };
  const containerDaysOut = total(
    [...ended, ...(await rentalsRunningPast(scope, to))],
    ({ deliveredDate, pickedUpDate, count }) => count * daysWithin(range, deliveredDate, pickedUpDate),
  );
  const containerDaysInService = await daysInService(scope, range);
  const completedRentals = total(ended, ({ count }) => count);
  const rentalDays = total(ended, (kind) => kind.count * daysBetween(kind.deliveredDate, kind.pickedUpDate));
  return {
    containerDaysOut,
    containerDaysInService,
    utilisationPct: toOneDecimal(100 * containerDaysOut, containerDaysInService),
    completedRentals,
    averageRentalDays: toOneDecimal(rentalDays, completedRentals),
  };
}
