import { inDatabase } from './browserDatabase.web';

// Unlike localStorage, IndexedDB says when it has written, and lets no other tab in between a read and a write.
export const durableText = {
  read: (key) => inDatabase('readonly', (shelf) => shelf.get(key)),
  update: (key, change) =>
    inDatabase('readwrite', (shelf) => {
      const reading = shelf.get(key);
      reading.onsuccess = () => shelf.put(change(reading.result), key);
      return reading;
    }),
};
