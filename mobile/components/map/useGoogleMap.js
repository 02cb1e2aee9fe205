import Constants from 'expo-constants';
import GoogleMap from './GoogleMap';

/** `{Canvas, props}` for Google's map, or null. A phone app built with no key would crash on drawing it. */
export const useGoogleMap = () => (Constants.expoConfig?.extra?.hasMapsKey ? { Canvas: GoogleMap } : null);
