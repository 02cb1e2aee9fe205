// What the setup forms hold is typed text. Each field is read here, then held to the rule that its route has.
import { z } from 'zod';
import { parseNumber, parseTimeOfDay, timesMeant } from '../typed.js';
import { businessFields } from './accounts.js';
import { feeType, ruleFields, size, wasteType, zone } from './catalog.js';
import { because, dollars, parsedBy } from './common.js';

const number = (rule) => parsedBy(parseNumber).pipe(rule);
const money = (rule) => dollars.pipe(rule);
const active = z.boolean().default(true);

/** A field that may be left blank, which then stands for `fallback`. */
const blankAs = (fallback, schema) =>
  z
    .preprocess((typed) => typed?.trim() || undefined, schema.optional())
    .transform((value) => value ?? fallback);

export const sizeForm = z
  .object({
    label: size.fields.label,
    basePriceCents: money(size.fields.basePriceCents),
    includedDays: number(size.fields.includedDays),
    extraDayCents: blankAs(0, money(size.fields.extraDayCents)),
    includedTons: blankAs(null, number(size.fields.includedTons)),
    overagePerTonCents: blankAs(0, money(size.fields.overagePerTonCents)),
    active,
  })
  // Read as zero, a forgotten allowance would bill every pound.
  .refine(
    (given) => given.includedTons !== null || !given.overagePerTonCents,
    because('required', { path: ['includedTons'] }),
  )
  .transform((given) => ({ ...given, includedTons: given.includedTons ?? 0 }));

export const wasteTypeForm = z.object({
  ...wasteType.fields,
  surchargeCents: blankAs(0, money(wasteType.fields.surchargeCents)),
  active,
});

export const zoneForm = z.object({
  ...zone.fields,
  feeCents: blankAs(0, money(zone.fields.feeCents)),
  taxRatePct: blankAs(null, number(zone.fields.taxRatePct)),
  active,
});

export const feeTypeForm = z.object({ ...feeType.fields, cents: money(feeType.fields.cents), active });

export const bookingRulesForm = z.object({
  minLeadHours: number(ruleFields.minLeadHours),
  maxRentalDays: number(ruleFields.maxRentalDays),
  bookingWindowDays: number(ruleFields.bookingWindowDays),
  cancelFreeHours: number(ruleFields.cancelFreeHours),
  lateCancelFeeCents: blankAs(0, money(ruleFields.lateCancelFeeCents)),
});

export const workingDaysForm = z
  .object({
    dayStart: parsedBy(parseTimeOfDay),
    dayEnd: parsedBy(timesMeant),
    closedWeekdays: ruleFields.closedWeekdays,
    holidays: z.preprocess((days) => days.filter(Boolean), ruleFields.holidays),
    maxStopsPerDay: blankAs(null, number(ruleFields.maxStopsPerDay)),
  })
  .transform(({ dayEnd, ...rules }) => ({
    ...rules,
    dayEnd: dayEnd.find((time) => time > rules.dayStart) ?? dayEnd[0],
  }));

export const termsForm = z.object({ terms: ruleFields.terms, bannedItems: ruleFields.bannedItems });

const basics = z.object({
  name: businessFields.name,
  timezone: businessFields.timezone,
  taxRatePct: blankAs(0, number(businessFields.taxRatePct)),
});

export const businessForm = basics.extend({
  phone: blankAs(null, businessFields.phone),
  email: blankAs(null, businessFields.email),
  address: blankAs(null, businessFields.address),
});

export const newBusinessForm = basics.extend({ phone: businessForm.shape.phone, zones: z.array(zoneForm) });
