import { createMigrate } from 'redux-persist';
import { durableText } from '../../services/durableText';

export const OUTBOX_KEY = 'persist:outbox';

// To change what is stored: raise the version, add its step to MIGRATIONS and its sample to samples/.
const FORMAT_VERSION = 1;
const MIGRATIONS = {};

const parse = (text) => JSON.parse(text ?? '{}');

/** Writes only what this run of the app changed, so it can't erase another tab's changes or ones it failed to read. */
function createMergingStorage() {
  let known = {};
  return {
    async getItem(key) {
      const text = await durableText.read(key);
      known = parse(text);
      return text;
    },
    setItem(key, text) {
      const [before, after] = [known, parse(text)];
      known = after;
      const touched = Object.keys({ ...before, ...after }).filter((id) => before[id] !== after[id]);
      const edits = Object.fromEntries(touched.map((id) => [id, after[id]]));
      return durableText.update(key, (stored) =>
        JSON.stringify({ ...parse(stored), ...edits, _persist: after._persist }),
      );
    },
  };
}

/** redux-persist's options for the outbox. */
export const outboxPersistence = () => ({
  storage: createMergingStorage(),
  version: FORMAT_VERSION,
  migrate: createMigrate(MIGRATIONS),
});

/** redux-persist reports no failed write, so the change is read back. */
export async function isOnDisk(id, persistor) {
  await persistor.flush();
  return id in parse(await durableText.read(OUTBOX_KEY));
}
