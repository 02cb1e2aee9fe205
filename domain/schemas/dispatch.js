// What staff type into a job's sheets, and the body that each becomes.
import { z } from 'zod';
import { because, day, dollars, id, inOrder, name } from './common.js';
import { typedWeight } from './driver.js';
import { actionBodies, reason } from './jobs.js';

const amount = dollars.refine((cents) => cents > 0, because('number_not_above', { params: { min: 0 } }));

export const declineForm = z.object({ status: z.literal('declined'), reason });
export const paymentForm = z.object({ method: z.enum(['cash', 'check']), amountCents: amount });
export const refundForm = actionBodies.refund.extend({ amountCents: amount });
export const discountForm = actionBodies.discount.extend({ cents: amount });
export const ownFeeForm = z.object({ label: name, cents: amount });
export const listedFeeForm = z.object({ feeTypeId: id });
export const weightForm = z
  .object({ weight: typedWeight })
  .transform(({ weight }) => ({ ...weight, confirmed: true }));

export const jobFilterForm = z
  .object({ from: day.optional(), to: day.optional(), driverId: id.optional(), zoneId: id.optional() })
  .refine(...inOrder);
