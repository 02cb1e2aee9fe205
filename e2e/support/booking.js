// The booking screens, as a person works them.
import { formatDay } from '#domain/localization/index.js';
import { DECLINED_CARD, GOOD_CARD, SITE } from '../../server/testing/hauler.js';
import { expect, tap } from './fixtures.js';

export const [GOOD, DECLINED] = [GOOD_CARD.number, DECLINED_CARD.number];

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const runningPrice = (page) => page.getByTestId('running-price');
export const dayButton = (page, day) =>
  page.getByRole('button', { name: new RegExp(`^${formatDay(day, 'en')}(\\.|$)`) });

/** Taps Continue, or another button, and waits for the screen that follows. */
export async function goOn(page, title, button = 'Continue') {
  await tap(page, button);
  await expect(heading(page, title)).toBeVisible();
}

/** Turns the calendar forward until it shows this day. */
export async function showDay(page, day) {
  const forward = page.getByRole('button', { name: 'Next month' });
  const back = page.getByRole('button', { name: 'Previous month' });
  await forward.waitFor();
  async function isShown() {
    await page.locator('[data-testid=days][aria-busy=false]').waitFor();
    return dayButton(page, day).count();
  }
  while (!(await isShown()) && (await back.isEnabled())) await back.tap();
  while (!(await isShown())) await forward.tap();
  return dayButton(page, day);
}

export async function tapDays(page, ...days) {
  for (const day of days) await (await showDay(page, day)).tap();
}

export async function toDates(page) {
  await tap(page, /^20 yd/, 'radio');
  await goOn(page, "What's going in?");
  await tap(page, 'Construction', 'radio');
  await goOn(page, 'Which days?');
}

export async function toPin(page, days, address = SITE.address) {
  await toDates(page);
  await tapDays(page, ...days);
  await goOn(page, 'Where to?');
  await field(page, 'Delivery address').fill(address);
  await goOn(page, 'Mark the spot');
}

export async function fromPinToQuote(page) {
  await goOn(page, 'For the driver', 'Confirm spot');
  await field(page, 'Contact phone').fill('512.555.0142');
  await goOn(page, 'Your quote');
}

export async function toQuote(page, days) {
  await toPin(page, days);
  await fromPinToQuote(page);
}

export async function toPayment(page, days) {
  await toQuote(page, days);
  await goOn(page, 'Payment');
}

export async function typeCard(page, number = GOOD) {
  await field(page, 'Card number').fill(number.replaceAll(' ', ''));
  await field(page, 'Expiration').fill('1245');
  await field(page, 'Security code').fill('737');
}

export async function payWith(page, number) {
  await typeCard(page, number);
  await tap(page, /^Pay \$/);
}

export const jobsOf = async ({ owner }) => {
  const { items } = await owner.get('/jobs');
  return Promise.all(items.map(({ id }) => owner.get(`/jobs/${id}`)));
};

/** Slides fingers across the screen. Each stroke is `[from, to]`. */
export async function slide(page, ...strokes) {
  const STEPS = 8;
  const REST_MS = 200;
  const session = await page.context().newCDPSession(page);
  const fingers = (part) =>
    strokes.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(0) });
  for (let step = 1; step <= STEPS; step += 1) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(step / STEPS) });
  }
  // A finger that lifts while moving is a fling, and Chromium spends the next tap on stopping that.
  await page.waitForTimeout(REST_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const pinOn = (page) => page.getByRole('img', { name: 'Drop-off pin' });

/** Drags the pin east by a distance that is measured against the map's own scale bar. */
export async function dragPinEast(page, meters) {
  const bar = page.getByTestId('scale-bar');
  const feet = parseInt(await bar.locator('..').innerText(), 10);
  const points = (meters / (feet * 0.3048)) * (await bar.boundingBox()).width;
  const from = await middleOf(pinOn(page));
  await slide(page, [from, { x: from.x + points, y: from.y }]);
}

/** Types into each field that `typed` names by its label. */
export async function fill(page, typed) {
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
}
