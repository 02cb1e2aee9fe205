import { fork } from 'node:child_process';
import { once } from 'node:events';
import { addDays } from '#domain/dates.js';
import { config } from '../config';

const running = new Set();

/**
 * Starts a real server in another process and points the app at it. It has the calls of server/testing's
 * `startServer` and `createHauler`, all of them async, and stops when the test ends.
 */
export async function startServer(options = {}) {
  const child = fork(require.resolve('./server-process.mjs'), [JSON.stringify(options)], { execArgv: [] });
  running.add(child);
  const waiting = [];
  const reply = () => new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  child.on('exit', () => waiting[0].reject(new Error('The test server did not start')));

  const withPeople = (_key, value) =>
    value?.token
      ? { ...value, ...remote(['get', 'post', 'patch', 'put', 'delete'], 'person', value.token) }
      : value;

  async function ask(call, ...args) {
    child.send({ id: waiting.length, call, args: JSON.stringify(args) });
    return JSON.parse(JSON.stringify((await reply()) ?? null), withPeople);
  }

  const remote = (names, ...target) =>
    Object.fromEntries(names.map((name) => [name, (...args) => ask(...target, name, ...args)]));

  config.serverUrl = await reply();
  return {
    url: config.serverUrl,
    ...remote(['signIn', 'lastCode', 'advance'], 'server'),
    async createHauler(changes = {}) {
      const hauler = await ask('createHauler', changes);
      const day = (offset) => addDays(hauler.business.today, offset);
      return { ...hauler, day, ...remote(['book', 'move', 'takeTo', 'join'], 'hauler') };
    },
  };
}

afterEach(async () => {
  const stopping = [...running].filter((child) => child.connected);
  running.clear();
  await Promise.all(stopping.map((child) => (child.disconnect(), once(child, 'exit'))));
});
