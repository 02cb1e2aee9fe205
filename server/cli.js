#!/usr/bin/env node
import { buildApp } from './app.js';
import { serve } from './serve.js';
import { readSettings, SetupError } from './settings.js';

const COMMANDS = {
  serve: async () => serve(await buildApp({ settings: readSettings(process.env) })),
  demo: async () => serve(await (await import('./demo/demo.js')).buildDemo(process.env)),
};

const [name = 'serve', ...args] = process.argv.slice(2);
try {
  if (!Object.hasOwn(COMMANDS, name))
    throw new SetupError(`Usage: dumpster-hauling [${Object.keys(COMMANDS).join(' | ')}]`);
  await COMMANDS[name](...args);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
