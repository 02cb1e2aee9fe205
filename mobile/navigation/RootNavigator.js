import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useReducedMotion, useSession } from '../hooks';
import { warmUp } from '../services/prefetch';
import { nextPathSet, selectScope } from '../store/slices/session';
import { useTheme } from '../styles';
import { audienceOf } from './audiences';
import { Background } from './Background';
import { linkingFor } from './links';
import { screensFor } from './routes';
import { screenLayout, STACK_OPTIONS } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** Builds the screens anew for each person, business and role, so that nothing of the last one lingers. */
export function RootNavigator() {
  return <Navigator key={useSelector(selectScope)} audience={audienceOf(useSession())} />;
}

function Navigator({ audience }) {
  const navigation = useNavigationContainerRef();
  const animation = useReducedMotion() ? 'none' : 'default';
  const [screens] = useState(() => screensFor(audience));
  const [linking] = useState(() => linkingFor(screens));
  const initialState = useNextPath({ navigation, linking, audience }) ?? linking.getStateFromPath('/');
  useEffect(() => warmUp(screens.likely), [screens]);

  // Lets a stacked screen go to a tab by its name alone.
  function openTab({ payload }) {
    if (!screens.tabs.some(({ name }) => name === payload?.name)) return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: payload.name, params: payload.params }));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialState}
      onUnhandledAction={openTab}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation, ...STACK_OPTIONS }}
      >
        {screens.tabs.length > 0 && <Stack.Screen name="Tabs">{() => <Tabs {...screens} />}</Stack.Screen>}
        {screens.stack.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {audience !== 'visitor' && <Background />}
    </NavigationContainer>
  );
}

/**
 * Opens the session's `nextPath`, and returns the state that it gave at the start, if any. A link that needs
 * signing in is left waiting.
 */
function useNextPath({ navigation, linking, audience }) {
  const dispatch = useDispatch();
  const path = useSelector((state) => state.session.nextPath);
  const state = useMemo(() => (path ? linking.getStateFromPath(path) : undefined), [linking, path]);
  const [linked] = useState(state);
  // A browser gets a history entry only for a screen that is pushed. Without one, its back button leaves the app.
  const pushed = Platform.OS === 'web' ? linked?.routes[1] : undefined;

  useEffect(() => {
    if (pushed) navigation.navigate(pushed.name, pushed.params);
  }, [navigation, pushed]);

  useEffect(() => {
    if (!path || (!state && audience === 'visitor')) return;
    if (state && state !== linked) navigation.resetRoot(state);
    dispatch(nextPathSet(null));
  }, [audience, dispatch, linked, linking, navigation, path, state]);

  return pushed ? { routes: [linked.routes[0]] } : linked;
}

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.primary, background: colors.page } };
  }, [dark, colors]);
}
