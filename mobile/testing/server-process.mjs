// The real server for the app's tests. Jest can't load it, so it runs here and is driven by messages.
import { startServer } from '../../server/testing/harness.js';
import { createHauler } from '../../server/testing/hauler.js';

const server = await startServer(null, { now: null, ...JSON.parse(process.argv[2]) });
const personOf = (token) => server.anonymous.with({ authorization: `Bearer ${token}` });
const revivePeople = (_key, value) => (value?.token ? { ...personOf(value.token), ...value } : value);

let hauler;
const calls = {
  server: (name, ...args) => server[name](...args),
  hauler: (name, ...args) => hauler[name](...args),
  person: (token, name, ...args) => personOf(token)[name](...args),
  createHauler: async (options) => (hauler = await createHauler(server, options)),
};

process.on('message', async ({ id, call, args }) => {
  try {
    process.send({ id, result: await calls[call](...JSON.parse(args, revivePeople)) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send({ id: 0, result: server.url });
