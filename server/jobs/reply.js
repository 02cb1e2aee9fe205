import { conflict } from '#domain/refusal.js';
import { settleJob } from '../billing/settle.js';
import { transact } from '../platform/work.js';
import { describeChange } from './describe-change.js';
import { presentJob } from './present.js';
import { findVisibleJob } from './queries.js';
import { openedJobs } from './store.js';

/** The job as the caller may see it now, or undefined. */
export async function viewJob(request, id, within) {
  const { actor, t } = request;
  const scope = within ? { ...within, actor } : await request.read();
  const job = await findVisibleJob(scope, id);
  return job && presentJob(job, { role: actor.role, t, today: scope.today });
}

class Rehearsal {
  constructor(result) {
    this.result = result;
  }
}

/** A preview is the real change, rolled back, so it can't differ from what would happen. */
async function preview({ server, actor, t }, change) {
  if (actor.role === 'driver') throw conflict('not_your_role');
  const rehearse = async (work) => {
    const result = await change(work);
    throw result.kept
      ? conflict(result.kept.code, result.kept)
      : new Rehearsal(describeChange(work, result, t));
  };
  return transact(server, { businessId: actor.businessId, actor }, rehearse).catch((thrown) => {
    if (thrown instanceof Rehearsal) return thrown.result;
    throw thrown;
  });
}

function commit(request, change) {
  const { expectedTotalCents } = request.query;
  const write = async (work) => {
    const { id, kept, totalCents } = await change(work);
    if (!kept && (expectedTotalCents ?? totalCents) !== totalCents) throw conflict('amount_changed');
    const unsettled = openedJobs(work).filter(({ payments }) => payments.some(({ step }) => step));
    return { id, kept, unsettledIds: unsettled.map((job) => job.id) };
  };
  const replyWithin = async (scope, id) => (await viewJob(request, id, scope)) ?? { id, removed: true };
  const replyNow = (work, { id, kept, unsettledIds }) =>
    kept || unsettledIds.length > 0 ? undefined : replyWithin(work, id);

  async function finish({ id, kept, unsettledIds }, keep) {
    if (kept) throw conflict(kept.code, { ...kept, details: { kept: true } });
    let reply;
    async function keepReply(scope) {
      reply = await replyWithin(scope, id);
      await keep(scope.db, reply);
    }
    for (const jobId of unsettledIds)
      await settleJob(request.server, jobId, jobId === unsettledIds.at(-1) ? keepReply : undefined);
    if (!reply) await keepReply(await request.read());
    return reply;
  }
  return request.write(write, { replyNow, finish });
}

/** Runs `change(work)`, which gives a saved job; finishes its payments; and replies with the job. */
export async function replyWithJob(request, change) {
  try {
    return await (request.query.preview ? preview : commit)(request, change);
  } catch (error) {
    if (error.status === 409 && request.params.id) {
      error.details = { ...error.details, job: await viewJob(request, request.params.id) };
    }
    throw error;
  }
}
