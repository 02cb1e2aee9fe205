import { inDatabase } from './browserDatabase.web';

const JPEG = { type: 'image/jpeg' };
const addresses = new Map();

async function uriOf(name) {
  if (!addresses.has(name)) {
    const bytes = await inDatabase('readonly', (shelf) => shelf.get(name));
    if (!bytes) return null;
    addresses.set(name, URL.createObjectURL(new Blob([bytes], JPEG)));
  }
  return addresses.get(name);
}

export const photoFiles = {
  async keep(name, uri) {
    // As bytes, since Safari stores no Blob in a private window.
    const bytes = await (await fetch(uri)).arrayBuffer();
    await inDatabase('readwrite', (shelf) => shelf.put(bytes, name));
    // Asks the browser not to clear this site's storage when space runs low.
    navigator.storage?.persist();
  },
  uriOf,
  async remove(name) {
    await inDatabase('readwrite', (shelf) => shelf.delete(name));
    URL.revokeObjectURL(addresses.get(name));
    addresses.delete(name);
  },
  async share(name) {
    Object.assign(document.createElement('a'), { href: await uriOf(name), download: name }).click();
  },
  formPart: async (uri) => (await fetch(uri)).blob(),
};
