import { SetupError } from './settings.js';

const SHUTDOWN_LIMIT_MS = 25_000;
const SWEEP_MS = 50;

function whyNotListening({ code }, { host, port }) {
  if (code === 'EADDRINUSE')
    return `PORT ${port} is in use on ${host}. Stop what is using it, or set PORT to another.`;
  if (code === 'EACCES') return `PORT ${port} needs rights that this user lacks. Set PORT to 1024 or above.`;
  if (['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN', 'EINVAL'].includes(code))
    return `HOST ${host} is not an address of this machine. 0.0.0.0 listens on all of them.`;
  return null;
}

/** Lets the requests and tasks under way finish. Whatever the limit cuts short resumes at the next start. */
async function shutDown(app) {
  setTimeout(() => {
    console.error(`Stopped with work still under way after ${SHUTDOWN_LIMIT_MS / 1000} seconds.`);
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS);
  // A client keeps its connection open after its last reply, and would be waited for.
  setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  await app.close();
  // An operator's module may hold connections of its own.
  process.exit(0);
}

function warnings({ isPublic, publicUrl, trustProxy }, { provider }) {
  if (!isPublic) return [];
  const isSecure = publicUrl.startsWith('https:');
  return [
    !isSecure && 'PUBLIC_URL is not https, so sign-ins and cards cross the network in the clear.',
    isSecure &&
      !trustProxy &&
      'TRUST_PROXY is not set, so everyone behind your proxy shares one sign-in limit.',
    !provider && 'PAYMENT_MODULE is not set, so customers pay the hauler directly.',
    provider?.test && 'PAYMENT_MODULE takes test payments only. No money moves.',
  ].filter(Boolean);
}

/** Listens, runs due tasks, and stops cleanly on a signal. */
export async function serve(app) {
  const { settings, adapters } = app;
  await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    const reason = whyNotListening(error, settings);
    throw reason ? new SetupError(reason) : error;
  });
  app.tasks.start();
  // npm passes on a Ctrl-C that the terminal has already sent, so a signal can come twice.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= shutDown(app)));
  for (const warning of warnings(settings, adapters)) adapters.print(warning);
  const behind = settings.publicUrl ? ` (listening on ${app.listeningOrigin})` : '';
  adapters.print(`Dumpster Hauling is running at ${app.publicUrl()}/app/${behind}`);
}
