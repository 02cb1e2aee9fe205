import * as Linking from 'expo-linking';

export const openingLink = () => Linking.getInitialURL();

/** Calls back with each link that opens the running app. Returns the function that stops it. */
export function watchLinks(onLink) {
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription?.remove();
}
