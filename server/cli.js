#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { storageFault } from './db/faults.js';
import { loadZips } from './geocode/zips.js';
import { readSettings, SetupError } from './settings.js';

const HELP = `Usage: dumpster-hauling [command]

  serve                      Serve the API and the web app. This is the default.
  demo                       Serve a made-up business from memory. It opens no real data.
  backup <file-or-folder>    Copy all data and photos into one file. The server may be running.
  restore <file>             Fill an empty DATA_DIR or DATABASE_URL from a backup.
  check-payments             Try PAYMENT_MODULE against the contract. Use the processor's test mode.
  --help, --version

Settings are environment variables:

  HOST, PORT                 Where to listen (127.0.0.1, 3000)
  PUBLIC_URL                 The address that people open, like https://book.example.com
  TRUST_PROXY                The addresses of the proxies in front of the server
  DATA_DIR                   The folder for the SQLite file and photos (./data)
  DATABASE_URL               A postgres:// address, to use PostgreSQL instead
  SMTP_URL, MAIL_FROM        The mail server, for sign-in codes, invoices and receipts
  SMS_MODULE, PUSH_MODULE    Paths of modules that send texts and push notices
  PAYMENT_MODULE             Path of a module that takes cards, or "local" for test payments
  GOOGLE_MAPS_API_KEY        Shows Google's map in place of the plain one
  REQUESTS_PER_MINUTE        The limit for each signed-in person (1200)`;

const settings = () => readSettings(process.env);
const serve = async (app) => (await import('./serve.js')).serve(app);
const manifest = () => JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

async function buildServer() {
  const build = async () => (await import('./app.js')).buildApp({ settings: settings() });
  // Reading the ZIPs takes as long as loading the server, so the two go side by side.
  const [app] = await Promise.all([build(), loadZips()]);
  return app;
}

async function checkPayments() {
  const provider = await (await import('./platform/adapters.js')).loadProvider(settings());
  if (!provider) throw new SetupError('PAYMENT_MODULE is not set, so there is nothing to check.');
  const { checkProvider } = await import('./billing/provider-contract.js');
  process.exit((await checkProvider(provider, console.log)) ? 0 : 1);
}

// Each takes exactly the arguments that it names, and may give a report to print.
const COMMANDS = {
  serve: async () => serve(await buildServer()),
  demo: async () => serve(await (await import('./demo/demo.js')).buildDemo(process.env)),
  backup: async (target) => (await import('./backup/backup.js')).backUp(settings(), target),
  restore: async (file) => (await import('./backup/restore.js')).restore(settings(), file),
  'check-payments': checkPayments,
  help: () => HELP,
  '--version': () => manifest().version,
};

const words = process.argv.slice(2);
const [name = 'serve', ...args] = words.some((word) => /^(-h|--help)$/.test(word)) ? ['help'] : words;
try {
  if (!Object.hasOwn(COMMANDS, name)) throw new SetupError(`There is no command "${name}".\n\n${HELP}`);
  const wanted = COMMANDS[name].length;
  if (args.length !== wanted)
    throw new SetupError(`${name} takes ${wanted ? 'one path' : 'no arguments'}.\n\n${HELP}`);
  const report = await COMMANDS[name](...args);
  if (report) console.log(report);
} catch (error) {
  if (error instanceof SetupError) console.error(error.message);
  else console.error(storageFault(error) ? `The data could not be read or written: ${error.message}` : error);
  process.exit(1);
}
