import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { notFound } from '#domain/refusal.js';
import { requireSignInMethod } from './auth/senders.js';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { loadZips } from './geocode/zips.js';
import { guardRoutes, requireAccessRules } from './platform/access.js';
import { loadAdapters } from './platform/adapters.js';
import { createBus } from './platform/bus.js';
import { sendRefusal, validateWithZod } from './platform/errors.js';
import { writeOnce } from './platform/idempotency.js';
import { translatorFor } from './platform/localization.js';
import { createTasks } from './platform/tasks.js';
import { keepTidy } from './platform/tidy.js';
import { readScope } from './platform/work.js';
import { upgradeOptions } from './realtime/upgrades.js';
import { serveWebApp } from './site/web-app.js';

const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a photo on a weak signal. A sender that has stalled is then cut off.
const REQUEST_LIMIT_MS = 5 * 60_000;

const processClock = () => new Date().toISOString();

/** The whole server, not yet listening. `clock()` gives the time as ISO text. */
export async function buildApp({ settings, clock = processClock, adapters, logger = { level: 'warn' } }) {
  const app = Fastify({
    logger,
    // A request's address may hold a token.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_LIMIT_MS,
    frameworkErrors: sendRefusal,
  });
  app.decorate('settings', settings);
  app.decorate('clock', clock);
  app.decorate('adapters', { ...(await loadAdapters(settings)), ...adapters });
  requireSignInMethod(app);
  app.decorate('publicUrl', () => settings.publicUrl ?? app.listeningOrigin);
  app.decorate('routeTable', []);
  await openStorage(app);
  extendRequests(app);

  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'PUT', 'DELETE'], maxAge: 86_400 });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: { info: { title: 'Dumpster Hauling', version: '1' } },
    transform: jsonSchemaTransform,
  });
  await app.register(websocket, upgradeOptions);
  guardRoutes(app);
  await app.register(serveWebApp);
  await app.register(async (features) => {
    requireAccessRules(features);
    await features.register(autoload, {
      dir: import.meta.dirname,
      matchFilter: /routes\.js$/,
      dirNameRoutePrefix: false,
      indexPattern: /^$/,
      forceESM: true,
    });
  });
  await loadZips();
  return app;
}

async function openStorage(app) {
  app.decorate('db', await connect(app.settings, app.log));
  await migrate(app.db);
  app.decorate('bus', await createBus(app.settings, app.log));
  app.decorate('tasks', createTasks(app));
  await keepTidy(app);
  app.addHook('onClose', async () => {
    await app.tasks.stop();
    await app.bus.close();
    await app.db.destroy();
  });
}

function extendRequests(app) {
  app.setValidatorCompiler(validateWithZod);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(notFound(), request, reply));
  app.decorateRequest('t', {
    getter() {
      return translatorFor(this.headers['accept-language']);
    },
  });
  app.decorateRequest('read', function read() {
    return readScope(app, { businessId: this.actor?.businessId, actor: this.actor });
  });
  app.decorateRequest('write', function write(change, options) {
    return writeOnce(this, change, options);
  });
}
