import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';

const pathsOf = (routes) =>
  Object.fromEntries(routes.filter(({ path }) => path).map(({ name, path }) => [name, path]));

/** The part of a link that names a screen: "jobs/12" from https://host/app/jobs/12 or dumpsterhauling://jobs/12. */
export function pathOfLink(url) {
  // Expo Go puts the app's own path after "/--/".
  const path = url?.replace(
    /^(https?:\/\/[^/]+(\/app\b)?|exps?:\/\/[^/]+(\/--)?|dumpsterhauling:\/\/)\/?/,
    '',
  );
  return path || null;
}

/** React Navigation's `linking` for one audience's screens. A link opens on top of the first screen. */
export function linkingFor({ tabs, stack, first }) {
  const config = {
    initialRouteName: first,
    screens: { ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
  };
  return {
    prefixes: [],
    config,
    // RootNavigator takes incoming links itself, to keep them through sign-in.
    getInitialURL: () => null,
    subscribe: () => () => {},
    getStateFromPath: (fullPath) => {
      const path = fullPath.replace(/^\/app\b/, '');
      const state = path === '/' ? { routes: [{ name: first }] } : getStateFromPath(path, config);
      // Left in place, this would go into the address bar as it is, without "/app".
      if (state) delete findFocusedRoute(state).path;
      return state;
    },
    getPathFromState: (state) => `/app${getPathFromState(state, config)}`,
  };
}
