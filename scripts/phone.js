// Serves the API on the local network, and starts Expo with the app pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { EXPO_CLI, EXPO_SETTINGS, MOBILE, ROOT } from './run.js';

const interfaces = Object.values(networkInterfaces()).flat();
const host =
  process.env.HOST ?? interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}
const url = `http://${host}:${process.env.PORT ?? 3000}`;

const start = (args, cwd, env, input) =>
  spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: [input, 'inherit', 'inherit'],
  });

const children = [
  start(['server/cli.js', ...process.argv.slice(2)], ROOT, { HOST: host }, 'ignore'),
  start(
    [EXPO_CLI, 'start', '--go'],
    MOBILE,
    { ...EXPO_SETTINGS, SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    'inherit',
  ),
];

const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopBoth();
  });
}
