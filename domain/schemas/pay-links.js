import { z } from 'zod';
import { pinFields, totalCents } from './booking.js';
import { id } from './common.js';

export const linkParams = z.object({ token: id });
export const linkPin = z.object(pinFields);
export const linkPayment = z.object({ cardToken: id, expectedDueCents: totalCents });
