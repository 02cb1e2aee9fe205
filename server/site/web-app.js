import path from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { notFound } from '#domain/refusal.js';

const WEB_ROOT = path.join(import.meta.dirname, '../../web');
// Every name in here holds a hash of the file.
const ASSETS = path.join(WEB_ROOT, 'assets');
const GOOGLE_MAPS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

export async function serveWebApp(app) {
  const maps = app.settings.googleMapsApiKey ? GOOGLE_MAPS : [];
  await app.register(helmet, {
    // The Maps key is restricted by the site that asks, so the origin has to be sent.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...maps, ...(maps.length > 0 ? ["'unsafe-eval'", 'blob:'] : [])],
        connectSrc: ["'self'", 'ws:', 'wss:', 'data:', 'blob:', ...maps],
        imgSrc: ["'self'", 'data:', 'blob:', ...maps],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  app.get('/', { schema: { hide: true } }, (request, reply) => reply.redirect('/app/'));
  await app.register(serveFilesAndScreens, { prefix: '/app' });
}

async function serveFilesAndScreens(app) {
  await app.register(staticFiles, {
    root: WEB_ROOT,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        path.dirname(file) === ASSETS ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  // Any address that isn't a file is one of the app's screens.
  app.setNotFoundHandler((request, reply) => {
    if (/\.\w+$/.test(request.url.split('?')[0])) throw notFound();
    return reply.code(200).sendFile('index.html');
  });
}
