import { z } from 'zod';
import { because, id, line } from './common.js';

export const MAX_CODE_LENGTH = 40;
export const MAX_ADDED_AT_ONCE = 100;

const code = line(MAX_CODE_LENGTH);

/** One container by `code`, or several by `codes`. */
export const newContainers = z
  .object({
    sizeId: id,
    code: code.optional(),
    codes: z.array(code).min(1).max(MAX_ADDED_AT_ONCE).optional(),
  })
  .refine((given) => given.code !== undefined || given.codes, because('required', { path: ['code'] }));

export const containerChanges = z
  .object({
    code,
    sizeId: id,
    state: z.enum(['available', 'maintenance', 'retired']),
    // Says that the admin has seen which bookings the change leaves short.
    confirmed: z.boolean(),
  })
  .partial();
