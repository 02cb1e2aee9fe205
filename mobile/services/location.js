import * as Location from 'expo-location';

const GIVE_UP_MS = 15_000;

/** Gives `{lat, lng, accuracy}`, or `{problem}`: `denied` or `unavailable`. */
export async function locate() {
  let timer;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest }),
      new Promise((_resolve, reject) => (timer = setTimeout(reject, GIVE_UP_MS))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
