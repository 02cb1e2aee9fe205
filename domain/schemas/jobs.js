import { z } from 'zod';
import { STATUSES } from '../job-status.js';
import { address, instructions, pinFields, waiveRules } from './booking.js';
import {
  because,
  cents,
  day,
  flag,
  id,
  inOrder,
  instant,
  LIMITS,
  name,
  note,
  pageSize,
  phone,
  text,
} from './common.js';

export const PROBLEM_REASONS = ['blocked', 'overfilled', 'banned_items', 'no_access', 'truck', 'other'];
export const JOB_VIEWS = ['new', 'scheduled', 'on_site', 'due_pickup', 'unassigned', 'unpaid'];

export const reason = note.min(1);
const amount = cents.min(1);
const weight = { tons: z.number().min(0).nullish(), pounds: z.number().min(0).nullish() };
const fromTheRoad = { at: instant.optional(), photoId: id.nullish(), note: note.nullish() };

export const jobsQuery = z
  .object({
    state: z.enum(['open', 'completed', 'cancelled']).optional(),
    view: z.enum(JOB_VIEWS).optional(),
    from: day.optional(),
    to: day.optional(),
    driverId: id.optional(),
    zoneId: id.optional(),
    customerId: id.optional(),
    q: text(LIMITS.address).optional(),
    limit: pageSize,
    cursor: z.coerce.number().int().min(0).max(2e9).optional(),
  })
  .refine(...inOrder);

export const actionQuery = z.object({
  preview: flag.optional(),
  expectedTotalCents: z.coerce.number().int().optional(),
});

/** The body of each POST under /jobs/:id, by its route. */
export const actionBodies = {
  status: z.object({
    status: z.enum(STATUSES),
    reason: note.nullish(),
    ticketPhotoId: id.nullish(),
    containerId: id.nullish(),
    unpaid: z.boolean().optional(),
    ...weight,
    ...fromTheRoad,
  }),
  problem: z.object({ reason: z.enum(PROBLEM_REASONS), ...fromTheRoad }),
  assign: z
    .object({ driverId: id.nullish(), containerId: id.optional() })
    .refine(
      (body) => body.driverId !== undefined || body.containerId,
      because('required', { path: ['driverId'] }),
    ),
  details: z
    .object({ address, instructions, contactPhone: phone, ...pinFields })
    .partial()
    .refine(
      ({ lat, lng }) => (lat === undefined) === (lng === undefined),
      because('required', { path: ['lng'] }),
    ),
  reschedule: z.object({ dropDate: day, pickupDate: day, waiveRules }),
  extend: z.object({ pickupDate: day, waiveRules }),
  swap: z.object({ date: day, pickupDate: day, sizeId: id.optional(), cardToken: id.optional(), waiveRules }),
  'pickup-request': z.object({ date: day, waiveRules }),
  pay: z
    .object({ cardToken: id, method: z.enum(['cash', 'check']), amountCents: amount })
    .partial()
    .refine((body) => body.cardToken || body.method, because('required', { path: ['cardToken'] }))
    .refine((body) => !body.method || body.amountCents, because('required', { path: ['amountCents'] })),
  refund: z.object({ amountCents: amount, reason }),
  discount: z.object({ cents: amount, reason: name }),
  weight: z
    .object({ ...weight, ...fromTheRoad, confirmed: z.boolean().optional() })
    .refine((body) => body.tons != null || body.pounds != null, because('required', { path: ['tons'] })),
  'waive-late-days': z.object({}),
  fees: z
    .object({ feeTypeId: id.optional(), label: name.optional(), cents: amount.optional(), ...fromTheRoad })
    .refine((body) => body.feeTypeId || body.label, because('required', { path: ['label'] }))
    .refine((body) => body.feeTypeId || body.cents, because('required', { path: ['cents'] })),
};

export const feeDecision = z.object({ approve: z.boolean() });

export const voidReason = z.object({ note: note.nullish() });
