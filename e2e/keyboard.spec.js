import { control, expect, onMonday, tap, test } from './support/fixtures.js';

test.use(onMonday());

test('tabs and choices are pressed with Enter or Space', async ({ hauler, openApp }) => {
  const page = await openApp(hauler.owner);
  await control(page, /^Jobs/, 'tab').press('Enter');
  await expect(control(page, 'Open', 'radio')).toBeChecked();
  await control(page, 'Completed', 'radio').press('Space');
  await expect(control(page, 'Completed', 'radio')).toBeChecked();
  await control(page, 'Filters').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('the Tab key never reaches a covered screen', async ({ hauler, openApp }) => {
  await hauler.book();
  const page = await openApp(hauler.owner);
  await control(page, 'Accept, job 1001').waitFor();

  async function namesReached() {
    const names = new Set();
    for (let presses = 0; presses < 40; presses += 1) {
      await page.keyboard.press('Tab');
      names.add(await page.evaluate(() => document.activeElement.ariaLabel));
    }
    return [...names];
  }
  expect(await namesReached()).toContain('New: 1');

  await tap(page, /^Jobs/, 'tab');
  await control(page, 'Open', 'radio').waitFor();
  const onJobs = await namesReached();
  expect(onJobs).toContain('Filters');
  expect(onJobs).not.toContain('New: 1');

  await page.getByTestId('job-card').filter({ visible: true }).getByRole('button').first().tap();
  await control(page, 'Actions').waitFor();
  const onDetail = await namesReached();
  expect(onDetail).toContain('Actions');
  expect(onDetail).not.toContain('Filters');
});

test('the tab bar leaves the search results clear while a keyboard shrinks the window', async ({
  hauler,
  openApp,
}) => {
  await hauler.book();
  const page = await openApp(hauler.owner, 'jobs');
  await page.getByTestId('job-card').waitFor();
  const search = page.getByLabel('Search jobs');
  const tabs = page.getByRole('tablist');
  await search.focus();
  await expect(tabs).toBeVisible();
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(tabs).toBeHidden();
  await page.touchscreen.tap(180, 290);
  await expect(page.getByRole('heading', { name: 'Job #1001' })).toBeVisible();
  await tap(page, 'Back');
  await expect(tabs).toBeVisible();
});
