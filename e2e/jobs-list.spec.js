import { cardsOf, confirm, fill, phoneBooking, sheetOf, shown } from './support/dispatch.js';
import { expect, expectAccessible, onMonday, shoot, tap, test } from './support/fixtures.js';

const zones = [
  { name: 'Central', zips: ['78701'], feeCents: 0 },
  { name: 'East', zips: ['78702'], feeCents: 2500 },
];
test.use(onMonday({ containers: 6, business: { zones } }));

const expectJobs = (page, ...jobs) =>
  expect(cardsOf(page))
    .toContainText(jobs.map(({ number }) => `#${number}`))
    .then(() => expect(cardsOf(page)).toHaveCount(jobs.length));

test('with no jobs, the list leads to the business code', async ({ hauler, openApp }) => {
  const page = await openApp(hauler.owner, 'jobs');
  await expect(shown(page, 'No bookings yet — share your business code')).toBeVisible();
  await shoot(page, 'jobs-empty');
  await tap(page, 'Share code');
  await expect(shown(page, hauler.business.joinCode).first()).toBeVisible();
});

test('jobs are filtered by state, date, driver and zone, and searched', async ({ hauler, openApp }) => {
  const { owner, book, takeTo, move, day } = hauler;
  const done = await takeTo(await book(), 'completed');
  const cancelled = await move(owner, await book(), 'cancelled');
  const driven = await takeTo(await book({ dropDate: day(20), pickupDate: day(22) }), 'scheduled');
  const east = await phoneBooking(hauler, { address: '900 Chicon St, Austin, TX 78702' });
  const page = await openApp(owner, 'jobs');

  await expectJobs(page, east, driven);
  await shoot(page, 'jobs');
  await expectAccessible(page);
  await tap(page, 'Completed', 'radio');
  await expectJobs(page, done);
  await tap(page, 'Cancelled', 'radio');
  await expectJobs(page, cancelled);
  await tap(page, 'Open', 'radio');

  for (const [choice, chip, job] of [
    ['Dana Driver', 'Dana Driver', driven],
    ['East', 'East', east],
    ['Next 7 days', 'Mar 1 – Mar 7', east],
  ]) {
    await tap(page, 'Filters');
    await tap(page, choice, 'radio');
    await confirm(page, 'Show jobs');
    await expectJobs(page, job);
    await tap(page, `Remove filter: ${chip}`);
    await expectJobs(page, east, driven);
  }

  await tap(page, 'Filters');
  await page.getByLabel('From', { exact: true }).fill(day(21));
  await page.getByLabel('To', { exact: true }).fill(day(15));
  await tap(page, 'Show jobs');
  await expect(sheetOf(page)).toContainText("The end can't be before the start.");
  await shoot(page, 'filters');
  await page.getByLabel('To', { exact: true }).fill(day(21));
  await confirm(page, 'Show jobs');
  await expectJobs(page, driven);
  await tap(page, /^Remove filter/);

  for (const typed of ['PENA', '(512) 555-0142', 'chicon st', `#${east.number}`]) {
    await fill(page, 'Search jobs', typed);
    await expectJobs(page, east);
    await tap(page, 'Clear');
    await expectJobs(page, east, driven);
  }
  await fill(page, 'Search jobs', String(done.number));
  await expect(shown(page, 'No jobs match')).toBeVisible();
  await tap(page, 'Search all jobs');
  await expectJobs(page, done);
});

test('Unpaid shows who owes what and since when, until it is paid', async ({ server, hauler, openApp }) => {
  await hauler.takeTo(await hauler.book(), 'accepted');
  const owing = await hauler.takeTo(await phoneBooking(hauler), 'scheduled');
  await server.advance({ days: 2 });
  const page = await openApp(hauler.owner, 'jobs');

  await tap(page, 'Unpaid', 'radio');
  await expectJobs(page, owing);
  await expect(cardsOf(page)).toContainText(/José Peña.*Owes \$433\.00 since Mar 1, 2027/);
  await tap(page, `Record cash or check, job ${owing.number}`);
  await fill(page, 'Amount received', '$100');
  await confirm(page, 'Record payment');
  await expect(cardsOf(page)).toContainText('Owes $333.00 since Mar 1, 2027');
  await shoot(page, 'unpaid');

  await tap(page, `Record cash or check, job ${owing.number}`);
  await tap(page, 'Check', 'radio');
  await confirm(page, 'Record payment');
  await expect(shown(page, 'Nobody owes you anything')).toBeVisible();
});

test('a long list loads page by page, and draws only the cards near the screen', async ({
  hauler,
  openApp,
}) => {
  const total = 130;
  for (let made = 0; made < total; made += 1)
    await hauler.move(hauler.owner, await phoneBooking(hauler), 'cancelled');
  const page = await openApp(hauler.owner, 'jobs?state=cancelled');
  await expect(cardsOf(page).first()).toContainText(`#${1000 + total}`);

  const numbers = await cardsOf(page)
    .first()
    .evaluate(async (card) => {
      let list = card;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const seen = new Set();
      while (!seen.has(1001)) {
        for (const drawn of list.querySelectorAll('[data-testid=job-card]'))
          seen.add(Number(/#(\d+)/.exec(drawn.textContent)[1]));
        const drawn = [...list.querySelectorAll('[data-testid=job-card]')];
        drawn.at(-1).scrollIntoView();
        await new Promise(requestAnimationFrame);
      }
      return [...seen];
    });
  expect(numbers).toEqual(Array.from({ length: total }, (_, index) => 1000 + total - index));
  await expect.poll(() => cardsOf(page).count()).toBeLessThan(100);
});
