import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function syncFolder(folder) {
  // Windows can't open a folder, and journals a rename by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function folderStore(folder) {
  const fileOf = (id) => path.join(folder, `${id}.jpg`);
  return {
    async put(id, bytes) {
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(path.dirname(folder));
      const draft = path.join(folder, `${randomUUID()}.part`);
      try {
        await writeFile(draft, bytes, { flush: true, mode: 0o600 });
        await rename(draft, fileOf(id));
      } finally {
        await rm(draft, { force: true });
      }
      await syncFolder(folder);
    },
    get: (id) => readFile(fileOf(id)),
  };
}

function tableStore(db) {
  return {
    async put(id, bytes) {
      await db
        .insertInto('photoFiles')
        .values({ id, bytes })
        .onConflict((existing) => existing.doNothing())
        .execute();
    },
    async get(id) {
      const file = db.selectFrom('photoFiles').select('bytes').where('id', '=', id);
      return (await file.executeTakeFirstOrThrow()).bytes;
    },
  };
}

/**
 * Where the JPEG of each row in `photos` is kept: `put(id, bytes)`, which is durable once it resolves, and
 * `get(id)`. Machines that share a PostgreSQL share no disk, so there the bytes go in a table.
 */
export const openPhotoStore = ({ databaseUrl, inMemory, dataDir }, db) =>
  databaseUrl || inMemory ? tableStore(db) : folderStore(path.join(dataDir, 'photos'));
