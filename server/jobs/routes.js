import { notFound } from '#domain/refusal.js';
import { MEMBERS, STAFF } from '#domain/roles.js';
import { id, idParams } from '#domain/schemas/common.js';
import { actionBodies, actionQuery, feeDecision, jobsQuery, voidReason } from '#domain/schemas/jobs.js';
import { voidPayment } from '../billing/void-payment.js';
import { actOnJob, resolveAlert } from './actions.js';
import { decideFee } from './fees.js';
import { jobsPageJson } from './list.js';
import { replyWithJob, viewJob } from './reply.js';
import { openJob, saveJob } from './store.js';
import { defineJobTasks } from './tasks.js';

export default async function jobRoutes(app) {
  defineJobTasks(app);
  const config = { access: MEMBERS };

  app.get('/jobs', { config, schema: { querystring: jobsQuery } }, async (request, reply) => {
    // Only a named view needs the business's today.
    const scope = request.query.view ? await request.read() : { db: app.db, actor: request.actor };
    reply.type('application/json');
    return jobsPageJson(scope, request.query);
  });

  app.get('/jobs/:id', { config, schema: { params: idParams } }, async (request) => {
    const job = await viewJob(request, request.params.id);
    if (!job) throw notFound();
    return job;
  });

  for (const [action, body] of Object.entries(actionBodies)) {
    app.post(
      `/jobs/:id/${action}`,
      { config, schema: { params: idParams, querystring: actionQuery, body } },
      (request) => replyWithJob(request, (work) => actOnJob(work, request.params.id, action, request.body)),
    );
  }

  const staffEdit = (url, schema, edit) =>
    app.post(url, { config: { access: STAFF }, schema: { querystring: actionQuery, ...schema } }, (request) =>
      replyWithJob(request, async (work) => {
        const job = await openJob(work, request.params.id);
        await edit(work, job, request);
        return saveJob(work, job);
      }),
    );

  staffEdit(
    '/jobs/:id/fees/:feeId',
    { params: idParams.extend({ feeId: id }), body: feeDecision },
    (work, job, { params, body }) => decideFee(work, job, params.feeId, body.approve),
  );
  staffEdit(
    '/jobs/:id/payments/:paymentId/void',
    { params: idParams.extend({ paymentId: id }), body: voidReason },
    (work, job, { params, body }) => voidPayment(work, job, params.paymentId, body),
  );
  staffEdit(
    '/jobs/:id/alerts/:alertId/resolve',
    { params: idParams.extend({ alertId: id }) },
    (work, job, { params }) => resolveAlert(work, job, params.alertId),
  );
}
