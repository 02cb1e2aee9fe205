import { field } from './booking.js';
import { expect, tap } from './fixtures.js';

export const CALLER = { name: 'José Peña', phone: '512-555-0142' };

export const sheetOf = (page) => page.locator('[aria-modal]').last();

/** Screens that are left behind stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const cardsOf = (page) => page.locator('[data-testid=job-card]:visible:not([aria-hidden=true] *)');

export const expectState = (page, text) =>
  expect(page.getByTestId('job-state').filter({ visible: true })).toContainText(text);

export const fill = (page, label, text) => field(page, label).fill(text);

/** Chooses from Job detail's menu. */
export async function chooseAction(page, name) {
  await tap(page, 'Actions');
  await tap(page, name);
}

/** Taps a sheet's button and waits for the sheet to go. */
export async function confirm(page, name) {
  await tap(page, name);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

/** A booking that the owner took by phone, with no card. */
export const phoneBooking = (hauler, fields) =>
  hauler.book({ by: hauler.owner, card: null, customer: CALLER, contactPhone: undefined, ...fields });
