import { startServer } from './harness.js';
import { createHauler } from './hauler.js';
import { ledgerProvider } from './ledger-provider.js';

/** A hauler on a server whose card processor keeps books, with shorthands for working on jobs. */
export async function openForBusiness(context, { server: serverOptions, ...options } = {}) {
  const provider = ledgerProvider();
  const server = await startServer(context, { logger: false, adapters: { provider }, ...serverOptions });
  const hauler = await createHauler(server, options);
  const path = (job, action) => `/jobs/${job.id}/${action}`;
  return {
    ...hauler,
    server,
    provider,
    jobAt: async (status, fields) => hauler.takeTo(await hauler.book(fields), status),
    reload: (job) => hauler.owner.get(`/jobs/${job.id}`),
    act: (person, job, action, body) => person.post(path(job, action), body),
    refuse: (person, job, action, body) => person.refused('POST', path(job, action), body),
    containerStates: async () =>
      (await hauler.owner.get('/containers')).items.map(({ state }) => state).sort(),
    noticesFor: (person) =>
      server.app.db
        .selectFrom('notifications')
        .select('kind')
        .where('userId', '=', person.user.id)
        .execute()
        .then((rows) => rows.map(({ kind }) => kind)),
  };
}

/** Each payment as `kind state amount`. */
export const paymentsOf = (job) =>
  job.payments.map(({ kind, state, amountCents }) => `${kind} ${state} ${amountCents}`);
