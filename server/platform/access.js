import { hash } from 'node:crypto';
import { HOUR_MS, instantAfter } from '#domain/dates.js';
import { notFound, Refusal } from '#domain/refusal.js';
import { storageFault } from '../db/faults.js';
import { precompile } from '../db/precompile.js';

export const SESSION_IDLE_MS = 90 * 24 * HOUR_MS;
const TOUCH_AFTER_MS = HOUR_MS;

export const hashToken = (token) => hash('sha256', token, 'base64url');

const findSession = precompile((db, slot) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'sessions.userId').on('memberships.status', '=', 'active'),
    )
    .select(['sessions.userId', 'lastUsedAt', 'businessId', 'role'])
    .where('tokenHash', '=', slot('tokenHash')),
);

/** Who holds this token, and their memberships. Read afresh each time, so a removal counts at once. */
export async function authenticate({ db, clock }, token) {
  const tokenHash = hashToken(token ?? '');
  const rows = await findSession(db, { tokenHash });
  const now = clock();
  const idleMs = rows.length > 0 ? Date.parse(now) - Date.parse(rows[0].lastUsedAt) : Infinity;
  if (idleMs > SESSION_IDLE_MS) throw new Refusal('signed_out', { status: 401 });
  if (idleMs > TOUCH_AFTER_MS) {
    const touch = db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash);
    // On a full disk a driver can still read the day's route.
    await touch.execute().catch((error) => storageFault(error) || Promise.reject(error));
  }
  return { userId: rows[0].userId, tokenHash, memberships: rows.filter(({ role }) => role) };
}

export const idleSessionCutoff = (now) => instantAfter(now, -SESSION_IDLE_MS);

export function membershipIn(memberships, businessId) {
  if (!businessId && memberships.length > 1) throw new Refusal('business_needed', { status: 400 });
  const membership = businessId ? memberships.find((one) => one.businessId === businessId) : memberships[0];
  if (!membership) throw new Refusal('not_a_member', { status: 404 });
  return membership;
}

/**
 * Every route names who may call it in `config.access`: 'public', 'user', or a list of roles.
 * Handlers then find `{userId, tokenHash, businessId, role}` in `request.actor`.
 */
export function guardRoutes(app) {
  const countRequest = app.createRateLimit({
    max: app.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor?.userId ?? request.ip,
  });

  app.decorateRequest('actor', null);
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) return;
    route.onRequest = [admit(access), route.onRequest ?? []].flat();
  });

  const admit = (access) => async (request) => {
    if (access !== 'public') {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
      request.actor = await authenticate(app, token);
    }
    if ((await countRequest(request)).isExceeded) {
      throw new Refusal('too_many_requests', {
        status: 429,
        params: { max: app.settings.requestsPerMinute },
      });
    }
    if (!Array.isArray(access)) return;
    const { businessId, role } = membershipIn(request.actor.memberships, request.headers['x-business-id']);
    Object.assign(request.actor, { businessId, role });
    if (access.includes(role)) return;
    const namesSomething = request.method === 'GET' || Object.keys(request.params).length > 0;
    throw namesSomething ? notFound() : new Refusal('not_your_role', { status: 403 });
  };
}

/** Refuses to start with a feature route that forgot to say who may call it. */
export function requireAccessRules(features) {
  features.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${method} ${url} needs config.access`);
    features.routeTable.push({ method, url, access: config.access });
  });
}
