import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens the phone's maps app on `place`, an address or "lat,lng". */
export function openMapsApp(place) {
  const query = encodeURIComponent(place);
  // On Android any maps app answers geo:, so a driver can choose one that knows truck routes.
  return openURL(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}&dirflg=d` : `geo:0,0?q=${query}`,
  );
}
