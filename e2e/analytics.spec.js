import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { expect, expectAccessible, shoot, tap, test } from './support/fixtures.js';

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  const text = await readFile(await file.path(), 'utf8');
  expect(text[0]).toBe('\uFEFF');
  return { name: file.suggestedFilename(), rows: parse(text, { bom: true, columns: true }) };
}

test('the owner exports the last 30 days, with one row for each job', async ({ hauler, openApp }) => {
  const { owner, day } = hauler;
  const paid = await hauler.takeTo(await hauler.book(), 'accepted');
  await owner.post(`/jobs/${paid.id}/refund`, { amountCents: 1250, reason: 'Late' });
  const byPhone = await hauler.book({
    by: owner,
    card: null,
    customer: { name: 'Peña, José', phone: '512-555-0142' },
  });

  const page = await openApp(owner);
  await tap(page, 'Analytics', 'tab');
  await tap(page, 'Export CSV');
  await expectAccessible(page);
  await shoot(page, 'analytics-export');
  const jobs = await download(page, 'Export jobs');
  expect(jobs.name).toBe(`jobs-${day(-29)}-to-${day(0)}.csv`);
  const shared = { 'Drop-off date': day(3), 'Pickup date': day(10), Size: '20 yd' };
  expect(jobs.rows).toMatchObject([
    {
      ...shared,
      Number: String(paid.number),
      Customer: 'Casey Customer',
      Status: 'Accepted',
      Total: '420.5',
    },
    { ...shared, Number: String(byPhone.number), Customer: 'Peña, José', Total: '433' },
  ]);
  const payments = await download(page, 'Export payments');
  expect(payments.rows.map(({ Total }) => Total)).toEqual(['433', '-12.5']);
});

test('the figures and charts follow the chosen range', async ({ hauler, openApp }) => {
  await hauler.takeTo(await hauler.book(), 'on_site');
  const page = await openApp(hauler.owner, 'analytics');
  await tap(page, '7 days', 'radio');
  await expect(page.getByRole('group', { name: /^Revenue: \$400\.00/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Utilization: 50%/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Orders per day\. .*: 1 order$/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Revenue by week/ })).toContainText('$400');
  await expect(page.getByRole('button', { name: /Container C-1 delivered/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('img', { name: /^Orders per day/ }).tap({ position: { x: 40, y: 80 } });
  await expect(page.getByText(/: 0 orders$/)).toBeVisible();

  await tap(page, 'Custom', 'radio');
  await page.getByLabel('To', { exact: true }).fill(hauler.day(-20));
  await tap(page, 'Done');
  await expect(page.getByText("The end can't be before the start.")).toBeVisible();
  await shoot(page, 'analytics-range');
  await page.getByLabel('From', { exact: true }).fill(hauler.day(-40));
  await tap(page, 'Done');
  await expect(page.getByText('No analytics data yet')).toBeVisible();
  await shoot(page, 'analytics-empty');
});
