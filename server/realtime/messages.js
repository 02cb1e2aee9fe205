import { CLOSE } from '#domain/live.js';
import { isStaff } from '#domain/roles.js';
import { loadContainer, viewOfLoaded } from '../fleet/views.js';
import { presentJob } from '../jobs/present.js';
import { loadJobRecord, maySee } from '../jobs/queries.js';
import { findNotice } from '../notifications/inbox.js';
import { driverStatus } from '../people/drivers.js';
import { frame } from './sockets.js';

/** Builds a message once for all the clients that have the same key. */
function sharedBy(keyOf, build) {
  const built = new Map();
  return (client) => {
    const key = keyOf(client);
    if (!built.has(key)) built.set(key, build(client));
    return built.get(key);
  };
}

async function jobUpdated(scope, { type, jobId, formerDriverId, formerAccountId }) {
  const record = await loadJobRecord(scope, jobId);
  const job = sharedBy(
    ({ role, t }) => `${role}/${t.language}`,
    ({ role, t }) => frame(type, presentJob(record, { role, t, today: scope.today })),
  );
  return (client) => {
    if (maySee(record, client)) return job(client);
    return (
      [formerDriverId, formerAccountId].includes(client.userId) && frame(type, { id: jobId, removed: true })
    );
  };
}

async function containerUpdated(scope, { type, containerId }) {
  const loaded = await loadContainer(scope, containerId);
  const viewOf = (client) => (loaded.jobs.some((job) => job.driverId === client.userId) ? client.userId : '');
  const container = sharedBy(
    (client) => `${client.role}/${viewOf(client)}`,
    (client) => frame(type, viewOfLoaded(loaded, client)),
  );
  return (client) => client.role !== 'customer' && container(client);
}

async function driverChanged(scope, { type, userId }) {
  const driver = await driverStatus(scope, userId);
  const message = frame(type, driver);
  return (client) => {
    // Someone who takes up an invite gets a new role while their sockets are open.
    if (client.userId === userId && client.role !== (driver.role ?? 'customer')) {
      return void client.socket.close(CLOSE.accessChanged);
    }
    return isStaff(client.role) && message;
  };
}

async function noticeCreated(scope, { type, userId, notificationId }, clients) {
  const reader = [...clients].find((client) => client.userId === userId);
  const present = reader && (await findNotice({ ...scope, actor: reader }, notificationId));
  const notice = sharedBy(
    ({ t }) => t.language,
    ({ t }) => frame(type, present(t)),
  );
  return (client) => present && client.userId === userId && notice(client);
}

function bareNews(_scope, { type, userId }) {
  const message = frame(type, {});
  return (client) => (!userId || client.userId === userId) && message;
}

/**
 * For each bus event, `(scope, event, clients)` reads what it needs once, and gives the function that says what
 * each client is sent, if anything.
 */
export const MESSAGES = {
  'job.updated': jobUpdated,
  'container.updated': containerUpdated,
  'driver.status': driverChanged,
  'notification.created': noticeCreated,
  'notification.read': bareNews,
  'catalog.updated': bareNews,
};
