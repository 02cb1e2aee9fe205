import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './api/client';

/** Calls back with whether the phone has a network. Returns the function that stops it. */
export function watchNetwork(onChange) {
  // NetInfo would otherwise probe an address at Google.
  NetInfo.configure({
    reachabilityUrl: serverAddress('/health'),
    reachabilityTest: async (response) => response.status === 200,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
