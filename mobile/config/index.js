import Constants from 'expo-constants';

const trimmed = (url) => url?.replace(/\/+$/, '');

// While developing, the server runs on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const config = {
  serverUrl: trimmed(Constants.expoConfig?.extra?.serverUrl) ?? `http://${developmentHost}:3000`,
};
