// A backup is one SQLite file, whichever database it came from: every table, the photos, and a seal.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { openPhotoStore } from '../photos/store.js';

const SEAL = 'backupSeal';
const PICTURES = 'photoFiles';

export const photosIn = (archive) => openPhotoStore({ inMemory: true }, archive);

/** The tables to copy row by row. Pictures go by way of the photo stores. */
export async function tablesIn(archive) {
  const names = (await archive.introspection.getTables()).map(({ name }) => name);
  return names.filter((name) => name !== SEAL && name !== PICTURES).sort();
}

async function digestOf(archive) {
  const digest = createHash('sha256');
  for (const table of [...(await tablesIn(archive)), PICTURES]) {
    digest.update(table);
    for await (const { bytes = '', ...row } of archive.selectFrom(table).selectAll().stream())
      digest.update(JSON.stringify(row)).update(bytes);
  }
  return digest.digest('hex');
}

export async function seal(archive) {
  await archive.schema.createTable(SEAL).addColumn('digest', 'text').execute();
  await archive
    .insertInto(SEAL)
    .values({ digest: await digestOf(archive) })
    .execute();
}

/** Whether the file still holds exactly what was sealed. It throws on a file that is no backup at all. */
export async function isWhole(archive) {
  const { rows } = await sql`pragma quick_check(1)`.execute(archive);
  const { digest } = await archive.selectFrom(SEAL).select('digest').executeTakeFirstOrThrow();
  return rows[0].quick_check === 'ok' && digest === (await digestOf(archive));
}

/** What a backup holds, in words. */
export async function describe(archive) {
  const counts = [];
  for (const [label, table] of Object.entries({ businesses: 'businesses', jobs: 'jobs', photos: PICTURES })) {
    const { count } = await archive
      .selectFrom(table)
      .select(sql`count(*)`.as('count'))
      .executeTakeFirst();
    counts.push(`${label}: ${count}`);
  }
  return counts.join(', ');
}
