import { createIndex, createTable } from '../columns.js';

const owned = { id: 'text key', businessId: 'text > businesses', createdAt: 'text' };
const switchable = { ...owned, active: 'int = 1' };

export async function up(db) {
  await createTable(db, 'zones', { ...switchable, name: 'text', feeCents: 'cents = 0', taxRatePct: 'real?' });
  await createTable(
    db,
    'zoneZips',
    { businessId: 'text > businesses', zip: 'text', zoneId: 'text > zones' },
    ['businessId', 'zip'],
  );
  await createTable(db, 'sizes', {
    ...switchable,
    label: 'text',
    basePriceCents: 'cents',
    includedDays: 'int',
    extraDayCents: 'cents',
    includedPounds: 'int',
    overagePerTonCents: 'cents',
  });
  await createTable(db, 'wasteTypes', {
    ...switchable,
    name: 'text',
    surchargeCents: 'cents = 0',
    allowedSizeIds: 'text = "[]"',
  });
  await createTable(db, 'feeTypes', { ...switchable, label: 'text', cents: 'cents' });
  // manualState is maintenance or retired. Every other state follows from the container's jobs.
  await createTable(db, 'containers', {
    ...owned,
    sizeId: 'text > sizes',
    code: 'text',
    manualState: 'text?',
  });

  for (const table of ['zones', 'sizes', 'wasteTypes', 'feeTypes']) {
    await createIndex(db, table, 'business', ['businessId']);
  }
  await createIndex(db, 'containers', 'code', ['businessId', 'code'], { unique: true });
  await createIndex(db, 'containers', 'size', ['sizeId']);
}
