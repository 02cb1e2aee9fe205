// npm runs `prepare` for an install from a git URL, which needs the web app built, and for a plain
// `npm ci` in this checkout, which doesn't.
import { realpathSync } from 'node:fs';
import { ROOT } from './run.js';

const { npm_config_local_prefix: project = ROOT, npm_config_global: isGlobal } = process.env;
if (isGlobal || realpathSync(project) !== realpathSync(ROOT)) {
  // These describe the install that asked for us, and would send the build's own installs there.
  for (const name of ['global', 'location', 'prefix', 'local_prefix', 'omit'])
    delete process.env[`npm_config_${name}`];
  await import('./build-web.js');
}
