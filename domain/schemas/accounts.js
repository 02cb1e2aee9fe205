import { z } from 'zod';
import { zone } from './catalog.js';
import { because, day, email, id, LIMITS, line, name, phone, taxRatePct } from './common.js';

function isTimeZone(timeZone) {
  try {
    return /^[a-z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const businessFields = {
  name,
  timezone: line(64).refine(isTimeZone, because('timezone_unknown')),
  taxRatePct,
  phone: phone.nullable(),
  email: email.nullable(),
  address: line(LIMITS.address).nullable(),
};

export const businessChanges = z.object(businessFields).partial();

export const newBusiness = businessChanges.extend({
  name,
  timezone: businessFields.timezone,
  taxRatePct: taxRatePct.default(0),
  currency: z.literal('USD').optional(),
  zones: z.array(zone.added).max(200).default([]),
});

export const profileChanges = z
  .object({
    name,
    language: z.enum(['en', 'es']),
    pushToken: line(1000).nullable(),
    notify: z.object({ jobs: z.boolean(), payments: z.boolean(), reminders: z.boolean() }).partial(),
  })
  .partial();

export const newInvite = z.object({ role: z.enum(['driver', 'admin']).default('driver') });
export const inviteParams = z.object({ code: id });
export const driverParams = z.object({ userId: id });
export const driversQuery = z.object({ date: day.optional() });
