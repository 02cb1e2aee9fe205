// The real command in a process of its own, for tests that stop, kill or multiply it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { apiClient, signInWith } from './harness.js';

export const CLI = [process.execPath, path.join(import.meta.dirname, '../cli.js')];

/** Gives the first truthy value of `look()`, or fails after a minute. */
export async function eventually(look) {
  for (let tries = 0; tries < 2400; tries += 1) {
    const found = await look();
    if (found) return found;
    await delay(25);
  }
  throw new Error(`It never came true: ${look}`);
}

export function launch(args, env, { command = CLI, cwd } = {}) {
  const settings = { PATH: process.env.PATH, PORT: '0', REQUESTS_PER_MINUTE: '1000000', ...env };
  const child = spawn(command[0], [...command.slice(1), ...args], { env: settings, cwd });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  run.ended = once(child, 'close').then(([status]) => ({ status, output: run.output }));
  return run;
}

export const runCommand = (...command) => launch(...command).ended;

/** An API client over real HTTP. `urlNow()` may change between calls. */
export const httpClient = (urlNow) =>
  apiClient(async ({ method, url, body, headers }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(urlNow() + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await reply.text();
    const gotJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: gotJson ? JSON.parse(text) : text };
  });

/** A server process. Clients that it has given stay good after `stop(signal)` and `start(moreEnv)`. */
export async function startProcess(context, env, options) {
  let run;
  const anonymous = httpClient(() => server.url);
  const server = {
    anonymous,
    output: () => run.output,
    pid: () => run.child.pid,
    as: ({ token }) => anonymous.with({ authorization: `Bearer ${token}` }),
    signIn(contact, name) {
      const line = `Sign-in code for ${contact}: `;
      const readCode = () => eventually(() => run.output.split(line)[1]?.slice(0, 6));
      return signInWith(anonymous, readCode, contact, name);
    },
    async start(more) {
      run = launch([], { ...env, ...more }, options);
      server.url = await eventually(() => {
        if (run.child.exitCode !== null) throw new Error(`The server did not start: ${run.output}`);
        return /http:\/\/127\.0\.0\.1:\d+/.exec(run.output)?.[0];
      });
    },
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },
  };
  context?.after(() => server.stop('SIGKILL'));
  await server.start();
  return server;
}
