const SHELF = 'unsent';

const settled = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/**
 * Runs `use(objectStore)` in one IndexedDB transaction. Resolves once that is on disk, with the result of the
 * request that `use` gave.
 */
export async function inDatabase(mode, use) {
  // Opened each time, because Safari drops the connections of a page in the background.
  const opening = indexedDB.open('dumpster-hauling', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore(SHELF);
  const database = await settled(opening);
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(SHELF, mode, { durability: 'strict' });
    const request = use(transaction.objectStore(SHELF));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}
