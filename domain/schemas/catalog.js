import { z } from 'zod';
import { parseZipList } from '../zip-list.js';
import { because, cents, day, id, name, note, parsedBy, taxRatePct } from './common.js';

const MAX_PASTED_LENGTH = 70_000;
const distinct = (list) => [...new Set(list)];
const active = z.boolean();
const whole = (min, max) => z.int().min(min).max(max);
const timeOfDay = z
  .string()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), because('time_invalid'));

/** A list of ZIPs, or the text that someone pasted. */
const zips = z.preprocess(
  (given) => (Array.isArray(given) && given.every((zip) => !(zip instanceof Object)) ? given.join() : given),
  parsedBy(parseZipList, MAX_PASTED_LENGTH),
);

/** The schemas for adding and for changing one kind of item. A field with a default may be left out. */
function item(fields, defaults) {
  const optional = Object.entries({ ...defaults, active: true }).map(([field, value]) => [
    field,
    { ...fields, active }[field].default(value),
  ]);
  return {
    fields,
    added: z.object({ ...fields, ...Object.fromEntries(optional) }),
    changes: z.object({ ...fields, active }).partial(),
  };
}

export const size = item(
  {
    label: name,
    basePriceCents: cents,
    includedDays: whole(0, 365),
    extraDayCents: cents,
    includedTons: z.number().min(0).max(50),
    overagePerTonCents: cents,
  },
  { includedDays: 7, extraDayCents: 0, includedTons: 0, overagePerTonCents: 0 },
);

export const wasteType = item(
  { name, surchargeCents: cents, allowedSizeIds: z.array(id).max(200).overwrite(distinct) },
  { surchargeCents: 0, allowedSizeIds: [] },
);

export const zone = item(
  { name, zips, feeCents: cents, taxRatePct: taxRatePct.nullable() },
  { feeCents: 0, taxRatePct: null },
);

export const feeType = item({ label: name, cents: cents.min(1) });

const sortedSet = (schema, max) =>
  z
    .array(schema)
    .max(max)
    .overwrite((list) => distinct(list).sort());

export const ruleFields = {
  minLeadHours: whole(0, 720),
  maxRentalDays: whole(1, 365),
  bookingWindowDays: whole(1, 365),
  cancelFreeHours: whole(0, 720),
  lateCancelFeeCents: cents,
  dayStart: timeOfDay,
  dayEnd: timeOfDay,
  closedWeekdays: sortedSet(whole(0, 6), 7).refine((days) => days.length < 7, because('always_closed')),
  holidays: sortedSet(day, 366),
  maxStopsPerDay: whole(1, 1000).nullable(),
  terms: note,
  bannedItems: note,
};

export const ruleChanges = z.object(ruleFields).partial();
