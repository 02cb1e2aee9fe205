import AsyncStorage from '@react-native-async-storage/async-storage';

let lastUpdate = Promise.resolve();

/** Text that must not be lost. `update(key, (stored) => text)` resolves once it is written. */
export const durableText = {
  read: (key) => AsyncStorage.getItem(key),
  update(key, change) {
    const update = lastUpdate.then(async () =>
      AsyncStorage.setItem(key, change(await AsyncStorage.getItem(key))),
    );
    lastUpdate = update.catch(() => {});
    return update;
  },
};
