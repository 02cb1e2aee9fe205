import { z } from 'zod';
import { email, id, LIMITS, name, pageSize, phone, text } from './common.js';

export const customersQuery = z.object({
  q: text(LIMITS.address).default(''),
  limit: pageSize,
  cursor: id.optional(),
});

export const customerChanges = z
  .object({
    name,
    phone: phone.nullable(),
    email: email.nullable(),
    taxExempt: z.boolean(),
    linkBlocked: z.literal(false),
  })
  .partial();

const blankAsNull = (schema) => z.preprocess((typed) => typed.trim() || null, schema.nullable());

export const customerForm = z.object({ name, phone: blankAsNull(phone), email: blankAsNull(email) });
