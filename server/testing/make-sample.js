// Keeps a made-up business as this release stores it, for later releases to prove their migrations on.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUp } from '../backup/backup.js';
import { openForBusiness } from './business-day.js';
import { createStorage } from './harness.js';
import { DECLINED_CARD } from './hauler.js';

const storage = await createStorage();
const day = await openForBusiness(null, { containers: 6, server: { storage, adapters: {} } });
const completed = await day.jobAt('completed');
await day.act(day.owner, completed, 'weight', { tons: 4.5 });
await day.act(day.owner, completed, 'refund', { amountCents: 1000, reason: 'Late pickup' });
await day.act(day.owner, await day.jobAt('on_site'), 'swap', { date: day.day(5), pickupDate: day.day(9) });
await day.jobAt('scheduled');
await day.book({ card: DECLINED_CARD });
const byPhone = await day.book({
  by: day.owner,
  card: null,
  customer: { name: 'Pat Example', phone: '512-555-0142' },
});
await day.act(day.owner, byPhone, 'pay-link', {});

const file = path.join(storage.env.DATA_DIR, randomUUID());
await backUp(day.server.app.settings, file);
const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const sample = path.join(import.meta.dirname, 'samples', `${version}.backup.gz`);
mkdirSync(path.dirname(sample), { recursive: true });
writeFileSync(sample, gzipSync(readFileSync(file), { level: 9 }));
await day.server.close();
await storage.remove();
console.log(`Wrote ${sample}`);
