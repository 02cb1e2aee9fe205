import { amountDue } from './job-actions.js';
import { UNDELIVERED } from './job-status.js';

export const PAY_LINK_DAYS = 7;

/** Until the truck sets out. */
export const mayMovePin = (job) => UNDELIVERED.includes(job.status);

/** Whether a pay link would give its holder anything to do. */
export const wantsPayLink = (job) => amountDue(job) > 0 || mayMovePin(job);
