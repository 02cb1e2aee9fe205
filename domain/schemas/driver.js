import { z } from 'zod';
import { parseWeight } from '../weight.js';
import { because, day, id, note, parsedBy } from './common.js';
import { PROBLEM_REASONS } from './jobs.js';

export const MAX_STOPS = 500;

export const routeQuery = z.object({ date: day.optional(), driverId: id.optional() });

export const stopOrder = z.object({ date: day, jobIds: z.array(id).max(MAX_STOPS), driverId: id.optional() });

const weightIn = (unit) => parsedBy((typed) => parseWeight(typed, unit));
const WEIGHTS = { tons: weightIn('tons'), pounds: weightIn('pounds') };

/** What a weight field holds, `{typed, unit}`, read as `{tons}` or `{pounds}`, or as null when empty. */
export const optionalWeight = z
  .object({ typed: z.string().trim(), unit: z.enum(['tons', 'pounds']) })
  .transform(({ typed, unit }, context) => {
    if (!typed) return null;
    const { data, error } = WEIGHTS[unit].safeParse(typed);
    if (!error) return data;
    context.addIssue({ code: 'custom', params: error.issues[0].params });
    return z.NEVER;
  });

export const typedWeight = optionalWeight.refine(Boolean, because('required'));

// A photo on the phone, not yet sent.
const photo = z.object({ uri: z.string() }).nullable();
const proof = photo.refine(Boolean, because('proof_needed'));
const chosen = (choice) => choice.nullable().refine(Boolean, because('choice_needed'));

/** The forms of a stop. */
export const stopForms = {
  delivery: z.object({ photo: proof, containerId: id.nullable(), weight: optionalWeight, ticket: photo }),
  pickup: z.object({ photo, weight: optionalWeight, ticket: photo }),
  weight: z.object({ weight: typedWeight, photo }),
  problem: z
    .object({ reason: chosen(z.enum(PROBLEM_REASONS)), note, photo })
    .refine((form) => form.reason !== 'other' || form.note, because('required', { path: ['note'] })),
  fee: z.object({ feeTypeId: chosen(id), note, photo: proof }),
};
