import { lazyScreen } from '../lazyScreen';
import accounts from './accounts';
import auth from './auth';
import booking from './booking';
import dispatch from './dispatch';
import driver from './driver';
import orders from './orders';
import reports from './reports';

/**
 * A route is `{name, roles, path}` and either `component` or `load: () => import(...)`, which the web build
 * fetches once the first screen is up, or on first use if it is `seldom` opened.
 * `useBadge` is a hook that gives a tab's count; `options` go to the navigator.
 */
const ROUTES = [auth, accounts, booking, dispatch, driver, orders, reports]
  .flat()
  .map((route) => ({ ...route, component: route.component ?? lazyScreen(route.load) }));

const SETTINGS_TAB = { name: 'Settings', icon: 'settings' };
const STAFF_TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Jobs', icon: 'clipboard' },
  { name: 'Fleet', icon: 'dumpster' },
  { name: 'Drivers', icon: 'truck' },
  { name: 'Analytics', icon: 'bar-chart-2' },
  SETTINGS_TAB,
];
const TABS = {
  owner: STAFF_TABS,
  admin: STAFF_TABS,
  driver: [{ name: 'Route', icon: 'navigation' }, SETTINGS_TAB],
  customer: [
    { name: 'Orders', icon: 'package' },
    { name: 'Booking', icon: 'plus', raised: true },
    SETTINGS_TAB,
  ],
};

/** What an audience can open: the buttons of its tab `bar`, the `tabs` behind them, and the `stack` above. */
export function screensFor(audience) {
  const routes = ROUTES.filter((route) => route.roles.includes(audience));
  const bar = (TABS[audience] ?? []).flatMap((tab) => {
    const route = routes.find(({ name }) => name === tab.name);
    return route ? [{ ...route, ...tab }] : [];
  });
  const tabs = bar.filter((tab) => !tab.raised);
  const stack = routes.filter((route) => !tabs.some(({ name }) => name === route.name));
  const likely = [...tabs, ...stack]
    .filter(({ load, seldom }) => load && !seldom)
    .map(({ component }) => component);
  return { bar, tabs, stack, likely, first: tabs.length > 0 ? 'Tabs' : stack[0].name };
}
