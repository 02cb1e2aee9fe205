import { test as base, expect } from '@playwright/test';
import { MONDAY_MORNING, startServer } from '../../server/testing/harness.js';
import { createHauler } from '../../server/testing/hauler.js';

export { expect };
export { expectAccessible, shoot } from './looks.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
};

// Chromium logs every refusal and every lost connection, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource: (net::|.*status of 4)|^WebSocket connection to/;

/** What the app has saved on a phone where this person is signed in. */
export async function savedSession(person, origin) {
  const { user, memberships } = await person.get('/me');
  const fields = { user, memberships, businessId: memberships[0]?.business.id ?? null };
  const session = Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const localStorage = [
    { name: 'sign-in-token', value: person.token },
    { name: 'persist:session', value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  /** Change these with `test.use`. They go to `startServer` and `createHauler`. */
  serverOptions: [{}, { option: true }],
  haulerOptions: [{}, { option: true }],

  /** A real server of this test's own, on the real clock. */
  server: async ({ serverOptions }, provide) => {
    const server = await startServer(null, { now: null, ...serverOptions });
    await provide(server);
    await server.close();
  },

  hauler: async ({ server, haulerOptions }, provide) => provide(await createHauler(server, haulerOptions)),

  /**
   * `openApp(person, path, browserOptions)` gives a page on a phone of that person's own; null is signed out.
   * An error on any of its pages fails the test. To reopen the app offline, pass `serviceWorkers: 'allow'` and
   * await `readyForOffline(page)`.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (person, path = '', options) => {
      const storageState = person ? await savedSession(person, server.url) : undefined;
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path.startsWith('http') ? path : `/app/${path.replace(/^\//, '')}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** For `test.use`: a business whose clock stands on a Monday morning. */
export const onMonday = (haulerOptions = {}) => ({ serverOptions: { now: MONDAY_MORNING }, haulerOptions });

/** The job as the server has it now. */
export const reload = (hauler, job) => hauler.owner.get(`/jobs/${job.id}`);

/** Waits until the browser has stored the whole app. */
export const readyForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The button with exactly this name, or one that matches a pattern, in the sheet if one is open. */
export function control(page, name, role = 'button') {
  const named = (scope) => scope.getByRole(role, { name, exact: true });
  const underNoSheet = page.locator('body:not(:has([aria-modal]))');
  return named(page.locator('[aria-modal]').last()).or(named(underNoSheet));
}

export const tap = (page, name, role) => control(page, name, role).tap();

/** Signs in through the screens, from the first one. Someone new also gives a `name`. */
export async function signInByCode(page, server, email, name) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tap(page, 'Send code');
  const code = page.getByRole('textbox', { name: '6-digit code' });
  await code.waitFor();
  await code.fill(server.lastCode());
  if (!name) return;
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await tap(page, 'Continue');
}
