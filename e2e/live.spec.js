import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

const bellOf = (page) => page.getByRole('button', { name: /^Notifications/ });
const expectLive = (page) => expect(bellOf(page)).toHaveAccessibleName(/, live$/);

test.use({ haulerOptions: { rules: { minLeadHours: 0 } } });

test('a free cancellation refunds in full, voids the invoice and frees the container, on every phone', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.takeTo(await hauler.book({ dropDate: hauler.day(1) }), 'scheduled');
  const detail = await openApp(hauler.owner, `jobs/${job.id}`);
  const fleet = await openApp(hauler.owner, 'fleet');
  const driver = await openApp(hauler.driver);
  const customer = await openApp(hauler.customer);
  const container = fleet.getByRole('button', { name: new RegExp(job.containerCode) });
  await expect(container).toContainText('Reserved');
  await tap(driver, /^Tomorrow/, 'radio');
  await expect(driver.getByText(/1100 Congress Ave/)).toBeVisible();
  await expectLive(driver);

  await tap(customer, /Arrives /);
  await tap(customer, /^Cancel order/);
  await expect(customer.getByRole('dialog')).toContainText('Refund$465.48');
  await shoot(customer, 'cancel');
  await tap(customer, 'Yes, cancel order');

  await expect(driver.getByTestId('toast')).toContainText("#1001 was cancelled. Don't deliver it.");
  await expect(driver.getByText(/1100 Congress Ave/)).toHaveCount(0);
  await expect(container).toContainText('Available');
  for (const page of [customer, detail]) {
    await expect(page.getByRole('button', { name: /^Invoice INV-0001/ })).toContainText('Void');
    await expect(page.getByRole('button', { name: /^Refund receipt/ })).toContainText('$465.48');
    await expect(page.getByTestId('timeline')).toContainText('$465.48 refunded to the card');
  }
  await shoot(customer, 'tracking-cancelled');
  await tap(customer, /^Invoice INV-0001/);
  await expect(customer.getByText('This document is void.')).toBeVisible();
});

test('a banner and the bell each open their job, and reading clears the count everywhere', async ({
  hauler,
  openApp,
}) => {
  const owner = await openApp(hauler.owner);
  const [phone, tablet] = [await openApp(hauler.customer), await openApp(hauler.customer)];
  await Promise.all([owner, phone, tablet].map(expectLive));

  const job = await hauler.book();
  await tap(owner, /New booking #1001 from Casey Customer\./);
  await expect(owner).toHaveURL(new RegExp(`jobs/${job.id}`));

  await hauler.takeTo(job, 'on_site');
  await expect(bellOf(tablet)).toHaveAccessibleName('Notifications, 4 unread, live');
  await bellOf(phone).tap();
  await tap(phone, /Dana is on the way with your dumpster/);
  await expect(phone.getByRole('heading', { name: 'Order #1001' })).toBeVisible();
  await expect(bellOf(tablet)).toHaveAccessibleName('Notifications, 3 unread, live');

  await tap(phone, 'Back');
  await expectAccessible(phone);
  await shoot(phone, 'notifications');
  await tap(phone, 'Mark all read');
  await expect(bellOf(tablet)).toHaveAccessibleName('Notifications, live');
});

test('a dropped socket comes back by itself, and catches up on what it missed', async ({
  hauler,
  openApp,
}) => {
  const job = await hauler.book();
  const page = await openApp(hauler.customer);
  let reachable = true;
  let current;
  await page.routeWebSocket(/\/ws/, (socket) => {
    current = socket;
    return reachable ? socket.connectToServer() : socket.close();
  });
  await page.reload();
  await expectLive(page);

  reachable = false;
  await current.close();
  await expect(bellOf(page)).toHaveAccessibleName(/reconnecting$/);
  await hauler.takeTo(job, 'on_site');
  reachable = true;
  await expect(bellOf(page)).toHaveAccessibleName('Notifications, 4 unread, live');
  await expect(page.getByTestId('order-card')).toContainText('Ready to fill');
});

test('a removal and a sign-out elsewhere each reach an open app', async ({ hauler, openApp }) => {
  const [driver, customer] = [await openApp(hauler.driver), await openApp(hauler.customer)];
  await Promise.all([driver, customer].map(expectLive));
  await hauler.owner.delete(`/drivers/${hauler.driver.user.id}`);
  await expect(driver.getByText('Welcome, Dana')).toBeVisible();
  await hauler.customer.post('/auth/sign-out', {});
  await expect(customer.getByRole('textbox', { name: 'Email address' })).toBeVisible();
});
