import { BEFORE_DROP } from '#domain/job-status.js';
import { reserveContainer } from './reservations.js';
import { openJob, saveJob } from './store.js';
import { recordEvent } from './timeline.js';

/** Keeps the job that a swap replaces in step with it. Its own dates never change, so nothing needs restoring. */
export async function syncReplacedJob(work, swap) {
  if (!swap.swapOfId) return;
  const replaced = await openJob(work, swap.swapOfId);
  if (replaced.state !== 'open') return;
  replaced.swapDate = BEFORE_DROP.includes(swap.status) ? swap.dropDate : null;
  const params = { number: swap.number, date: swap.dropDate };
  recordEvent(work, replaced, replaced.swapDate ? 'swap_booked' : 'swap_dropped', { params });
  await reserveContainer(work, replaced, replaced.containerId);
  await saveJob(work, replaced);
}
