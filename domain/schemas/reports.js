import { z } from 'zod';
import { daysBetween } from '../dates.js';
import { because, day, inOrder } from './common.js';

const MAX_YEARS = 5;
export const MAX_REPORT_DAYS = MAX_YEARS * 365 + 2;
export const DEFAULT_REPORT_DAYS = 30;

/** Both days are included. */
export const reportRange = z
  .object({ from: day.optional(), to: day.optional() })
  .refine(...inOrder)
  .refine(
    ({ from, to }) => !(daysBetween(from, to) > MAX_REPORT_DAYS),
    because('range_too_many_years', { path: ['to'], params: { max: MAX_YEARS } }),
  );
