/** Listens, runs due tasks, and stops cleanly on a signal. */
export async function serve(app) {
  await app.listen({ host: app.settings.host, port: app.settings.port });
  app.tasks.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  app.adapters.print(`Dumpster Hauling is running at ${app.publicUrl()}/app/`);
}
