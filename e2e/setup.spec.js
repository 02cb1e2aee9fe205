import { field, fill } from './support/booking.js';
import { expect, expectAccessible, shoot, signInByCode, tap, test } from './support/fixtures.js';

test('a new owner goes from signing up to a link on which a customer sees two containers', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, '', { permissions: ['clipboard-read', 'clipboard-write'] });
  await signInByCode(page, server, 'olive@example.com', 'Olive Owner');
  await tap(page, /I run a hauling business/);
  await expect(page.getByRole('radio', { name: 'Central' })).toBeChecked();
  await shoot(page, 'business-setup');
  await fill(page, {
    'Business name': 'Made-up Hauling',
    'Sales tax rate': '8.25%',
    'Business phone': '512.555.0100',
    'Zone name': 'In town',
    'ZIP codes': '78701\n78702',
  });
  await expect(page.getByText('2 ZIPs')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Create business');

  await expect(page.getByRole('heading', { name: 'Get ready for bookings' })).toBeVisible();
  await expect(page.getByText('1 of 4')).toBeVisible();
  expect(await server.app.db.selectFrom('businesses').select('phone').execute()).toEqual([
    { phone: '+15125550100' },
  ]);
  for (const count of ['New', 'Scheduled', 'On site', 'Due pickup']) {
    await expect(page.getByRole('button', { name: count }).first()).toContainText('0');
  }
  await shoot(page, 'checklist');

  await tap(page, /Set a size and price/);
  await shoot(page, 'size-sheet');
  await tap(page, '20 yd');
  await fill(page, {
    'Base price': '400',
    'Each extra day': '15',
    'Tons included': '3',
    'Each extra ton': '50',
  });
  await tap(page, 'Save');
  await expect(page.getByText('2 of 4')).toBeVisible();
  await tap(page, /Add containers/);
  await tap(page, 'One more');
  await tap(page, 'Add 2 containers');
  await tap(page, /Add a waste type/);
  await tap(page, 'Construction');
  await tap(page, 'Save');

  await expect(page.getByRole('heading', { name: "You're ready for bookings" })).toBeVisible();
  await tap(page, 'Share your business code');
  await expect(page.getByRole('img', { name: 'QR code of your booking link' })).toBeVisible();
  await shoot(page, 'share-code');
  await expectAccessible(page);
  await tap(page, 'Copy link');
  await expect(page.getByText('Copied.')).toBeVisible();

  const customer = await openApp(null, await page.evaluate(() => navigator.clipboard.readText()));
  await signInByCode(customer, server, 'casey@example.com', 'Casey Customer');
  await expect(customer.getByText('20 yd').first()).toBeVisible();
  await expect(customer.getByText(/2 available/)).toBeVisible();
});

test('setup explains bad ZIPs beside their zone, and asks before typed text is lost', async ({
  openApp,
  server,
}) => {
  const owner = await server.signIn('olive@example.com', 'Olive Owner');
  const page = await openApp(owner);
  await tap(page, /I run a hauling business/);
  await fill(page, { 'Business name': 'Made-up Bins', 'Zone name': 'Boston', 'ZIP codes': '02124, 2125' });
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Change');
  await tap(page, 'Eastern', 'radio');
  await tap(page, 'Create business');
  await expect(page.getByRole('alert')).toContainText('Did you mean 02125?');
  await expect(page.getByRole('button', { name: 'Yes, use 02125' })).toBeInViewport();
  await shoot(page, 'short-zip');
  await tap(page, 'Yes, use 02125');

  await tap(page, 'Add another zone');
  await field(page, 'Zone name').last().fill('South');
  await field(page, 'ZIP codes').last().fill('02125');
  await tap(page, 'Create business');
  await expect(page.getByRole('alert')).toContainText('02125 is already in the zone Boston');
  await page.getByRole('button', { name: 'Remove this zone' }).last().tap();
  await tap(page, 'Create business');

  await expect(page.getByText('1 of 4')).toBeVisible();
  expect((await owner.get('/zones')).items).toMatchObject([{ name: 'Boston', zips: ['02124', '02125'] }]);
  expect(await owner.get('/business')).toMatchObject({ timezone: 'America/New_York', taxRatePct: 0 });
});

test('prices are changed in dollars, and a bad one keeps the form', async ({
  openApp,
  hauler: { owner },
}) => {
  const tenYard = await owner.post('/sizes', { label: '10 yd', basePriceCents: 29500 });
  const page = await openApp(owner, 'settings');
  await tap(page, /Pricing & rules/);
  await tap(page, /20 yd/);
  await fill(page, { 'Base price': '12,50', 'Each extra day': '-5' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['could be read two ways', "can't be negative"]);
  await shoot(page, 'size-errors');
  await fill(page, { 'Base price': '$1,250', 'Each extra day': '17.50' });
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /20 yd/ })).toContainText('$1,250.00');

  await tap(page, 'Add a waste type');
  await fill(page, { 'Waste type': 'Concrete', Surcharge: '75' });
  await tap(page, '10 yd', 'checkbox');
  await tap(page, 'Save');
  await tap(page, /^Construction/);
  await tap(page, 'In use', 'switch');
  await tap(page, 'Save');
  await tap(page, 'Add a zone');
  await fill(page, {
    'Zone name': 'Hills',
    'ZIP codes': '78746',
    'Zone fee': '35',
    'Tax rate in this zone': '6.25',
  });
  await tap(page, 'Save');
  await tap(page, /Add a fee/);
  await tap(page, 'Mattress');
  await fill(page, { Amount: '40' });
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /Mattress/ })).toContainText('$40.00');
  await page.getByRole('heading', { name: 'Sizes' }).scrollIntoViewIfNeeded();
  await shoot(page, 'pricing');
  await expectAccessible(page);

  const saved = async (url) => (await owner.get(url)).items;
  expect((await saved('/sizes'))[1]).toMatchObject({
    basePriceCents: 125000,
    extraDayCents: 1750,
    includedTons: 3,
  });
  expect(await saved('/waste-types')).toMatchObject([
    { name: 'Concrete', surchargeCents: 7500, allowedSizeIds: [tenYard.id] },
    { name: 'Construction', active: false },
  ]);
  expect((await saved('/zones'))[1]).toMatchObject({ zips: ['78746'], feeCents: 3500, taxRatePct: 6.25 });
});

test('Pricing says when a size has no container, and leads to adding one', async ({
  openApp,
  hauler: { owner },
}) => {
  await owner.post('/sizes', { label: '30 yd', basePriceCents: 52500 });
  const page = await openApp(owner, 'pricing');
  const warning = page.getByText("Customers can't book 30 yd");
  await expect(warning).toBeVisible();
  await shoot(page, 'unstocked');
  await tap(page, 'Add containers');
  await tap(page, /^Add \d+ container/);
  await expect(page.getByRole('heading', { name: 'Sizes' })).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('rules, working days, terms and business details are set from Pricing', async ({
  openApp,
  hauler: { owner, day },
}) => {
  const page = await openApp(owner, 'pricing');
  await tap(page, /Booking rules/);
  await fill(page, { 'Minimum lead time': '48', 'Late cancellation fee': '75' });
  await shoot(page, 'booking-rules');
  await tap(page, 'Save');

  await tap(page, /Working days/);
  await tap(page, 'Sun', 'checkbox');
  await tap(page, 'Add a holiday');
  await page.getByLabel('Holiday 1', { exact: true }).fill(day(20));
  await fill(page, { 'Day ends': '4 am', 'Max stops per day': '12' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('must end after it starts');
  await shoot(page, 'working-days');
  await expectAccessible(page);
  await fill(page, { 'Day ends': '4:30' });
  await tap(page, 'Save');

  await tap(page, /Terms and banned items/);
  expect((await page.getByLabel('Rental terms').boundingBox()).height).toBeGreaterThan(160);
  await fill(page, { 'Rental terms': 'Keep the load level.', 'Banned items': 'Paint' });
  await tap(page, 'Save');
  await tap(page, /Business details/);
  await fill(page, { 'Sales tax rate': '7', 'Business phone': '512 555 0199' });
  await tap(page, 'Save');

  await expect(page.getByRole('button', { name: /Business details/ })).toContainText('7% tax');
  await expect(page.getByRole('button', { name: /Working days/ })).toContainText('4:30 pm · closed Sun');
  expect(await owner.get('/business')).toMatchObject({ phone: '+15125550199', email: null });
  expect(await owner.get('/rules')).toMatchObject({
    minLeadHours: 48,
    lateCancelFeeCents: 7500,
    holidays: [day(20)],
    maxStopsPerDay: 12,
    terms: 'Keep the load level.',
    bannedItems: 'Paint',
  });
});

test('closing a day names the jobs that have a stop on it', async ({ openApp, hauler }) => {
  const { owner, day } = hauler;
  const job = await hauler.book({ dropDate: day(3), pickupDate: day(8) });
  const page = await openApp(owner, 'pricing');
  await tap(page, /Working days/);
  await tap(page, 'Add a holiday');
  const holiday = page.getByLabel('Holiday 1', { exact: true });
  const warning = page.getByRole('dialog').getByText(`#${job.number}`);

  await holiday.fill(day(8));
  await expect(warning).toBeVisible();
  await shoot(page, 'holiday-with-stops');
  await holiday.fill(day(5));
  await expect(warning).toBeHidden();
  await page
    .getByRole('checkbox')
    .nth(new Date(day(3)).getUTCDay())
    .tap();
  await expect(warning).toBeVisible();
});
