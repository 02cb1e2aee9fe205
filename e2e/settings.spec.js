import { createHauler } from '../server/testing/hauler.js';
import { field, fill } from './support/booking.js';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const heading = (page, name) => page.getByRole('heading', { name });

test('a customer changes their name, number, notices, theme and language', async ({
  openApp,
  server,
  hauler: { customer },
}) => {
  const page = await openApp(customer, 'settings');
  await tap(page, /Full name/);
  await fill(page, { 'Full name': 'Casey Peña' });
  await tap(page, 'Save');
  await tap(page, /Mobile number/);
  await fill(page, { 'Mobile number': '512.555.0142' });
  await tap(page, 'Send code');
  await field(page, '6-digit code').waitFor();
  await fill(page, { '6-digit code': server.lastCode() });
  await tap(page, 'Confirm');
  await expect(page.getByRole('button', { name: /Mobile number/ })).toContainText('(512) 555-0142');
  await tap(page, /Mobile number/);
  await expect(page.getByText('(512) 555-0142 will no longer open this account.')).toBeVisible();
  await shoot(page, 'replace-number');
  await tap(page, 'Close');
  await tap(page, 'Reminders', 'switch');
  await shoot(page, 'settings-customer');
  await expectAccessible(page);

  await tap(page, 'Dark', 'radio');
  await tap(page, 'Español', 'radio');
  await expect
    .poll(async () => (await customer.get('/me')).user)
    .toMatchObject({ name: 'Casey Peña', language: 'es', notify: { jobs: true, reminders: false } });
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Oscura' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Recordatorios' })).not.toBeChecked();
});

test('a toggle that could not be saved goes back', async ({ openApp, hauler }) => {
  const page = await openApp(hauler.driver, 'settings');
  const toggle = page.getByRole('switch', { name: 'Job updates' });
  await toggle.waitFor();
  await page.context().setOffline(true);
  await toggle.tap();
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('an owner joins another business, switches back and signs out', async ({ openApp, server, hauler }) => {
  const other = await createHauler(server, { business: { name: 'Other Bins' } });
  const page = await openApp(hauler.owner, 'settings');
  await heading(page, 'Profile').waitFor();
  await shoot(page, 'settings-owner');
  await tap(page, 'Join or start a business');
  await tap(page, /I'm a driver/);
  await fill(page, {
    'Invite code': (await other.owner.post('/invites', { role: 'admin' })).code.toLowerCase(),
  });
  await tap(page, 'Join');
  await expect(heading(page, 'Other Bins')).toBeVisible();

  await tap(page, 'Settings', 'tab');
  await tap(page, /Made-up Hauling/);
  await expect(heading(page, 'Made-up Hauling')).toBeVisible();
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Sign out');
  await expect(heading(page, 'Sign in or sign up')).toBeVisible();
});

test('an owner is offered the exports, closes the business, and can then delete the account', async ({
  openApp,
  hauler,
}) => {
  const page = await openApp(hauler.owner, 'settings');
  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('You own Made-up Hauling');
  await tap(page, 'Not now');

  await tap(page, 'Close this business');
  await shoot(page, 'close-business');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /jobs/i)]);
  expect(download.suggestedFilename()).toMatch(/^jobs-.*\.csv$/);
  await tap(page, 'Close it for good');
  await expect(heading(page, 'Welcome, Olive')).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await expect(heading(page, 'Sign in or sign up')).toBeVisible();
  expect((await hauler.owner.refused('GET', '/me')).status).toBe(401);
});

test('an email too long for its line wraps between its parts, and copies as it is', async ({
  openApp,
  server,
}) => {
  const email = 'mariadelosangeles@fernandezvillanueva.example.com';
  const page = await openApp(await server.signIn(email, 'María Fernández'), 'settings');
  await page.setViewportSize({ width: 360, height: 640 });
  const shown = page.getByRole('button', { name: /^Email address/ }).getByText(email);
  const parts = await shown.evaluate((element) =>
    [...element.childNodes]
      .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
      .map((node) => {
        const range = document.createRange();
        range.selectNode(node);
        return { text: node.data, lines: range.getClientRects().length };
      }),
  );
  expect(parts.map(({ lines }) => lines)).toEqual([1, 1, 1, 1]);
  expect(parts.map(({ text }) => text).join('')).toBe(email);
});
