import { notFound } from '#domain/refusal.js';
import { precompile } from '../db/precompile.js';

const selectBusiness = precompile((db, slot) =>
  db.selectFrom('businesses').selectAll().where('id', '=', slot('id')),
);

// An update that changes nothing locks the row on both databases.
const lockBusiness = precompile((db, slot) =>
  db
    .updateTable('businesses')
    .set((row) => ({ currency: row.ref('currency') }))
    .where('id', '=', slot('id'))
    .returningAll(),
);

/** A business with its rules. */
export async function loadBusiness(db, id, { lock = false } = {}) {
  const [row] = await (lock ? lockBusiness : selectBusiness)(db, { id });
  if (!row) throw notFound();
  return { ...row, closedWeekdays: JSON.parse(row.closedWeekdays), holidays: JSON.parse(row.holidays) };
}

const RULES = [
  'minLeadHours',
  'maxRentalDays',
  'bookingWindowDays',
  'cancelFreeHours',
  'lateCancelFeeCents',
  'dayStart',
  'dayEnd',
  'closedWeekdays',
  'holidays',
  'maxStopsPerDay',
  'terms',
  'bannedItems',
];

export const rulesOf = (business) => Object.fromEntries(RULES.map((rule) => [rule, business[rule]]));
