import { rmSync, renameSync } from 'node:fs';
import path from 'node:path';
import { expo, MOBILE, ROOT } from './run.js';

const web = path.join(ROOT, 'web');
const staging = path.join(MOBILE, 'dist');

expo(['export', '--platform', 'web', '--output-dir', staging]);
rmSync(web, { recursive: true, force: true });
renameSync(staging, web);
