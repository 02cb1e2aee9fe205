import { holdOf } from '#domain/availability.js';
import { datesRefusal, nearestDates, shortageRefusal } from '#domain/booking-dates.js';
import { addDays } from '#domain/dates.js';
import { isStaff } from '#domain/roles.js';
import { findCard, findUsableCard } from '../billing/cards.js';
import { placeJob } from '../booking/book.js';
import { busyDays, enforceDates } from '../booking/calendar.js';
import { priceRental } from '../booking/price.js';
import { findCustomer } from '../customers/records.js';
import { syncReplacedJob } from './swap-link.js';

const SUGGESTIONS = 3;

/** Why the full container can't stay on site until a swap on `date`, or null. */
export function keepUntilRefusal(work, holds, replaced, { date, sizeId, swapId }) {
  const { freeOn: free } = holds.ofSize(replaced.sizeId, swapId);
  // On the day itself, a swap of the same size needs a second container.
  const freeOn = (day) => free(day) - Number(day === date && sizeId === replaced.sizeId);
  const firstNewDay = addDays(holdOf(replaced, work.today).to, 1);
  return shortageRefusal(firstNewDay, date, 'dropDate', { freeOn, sizeLabel: replaced.sizeLabel });
}

async function cardFor(work, replaced, cardToken) {
  if (cardToken) return findUsableCard(work, cardToken, replaced.customerId);
  const card = await findCard(work, replaced.cardId);
  // A card that staff typed in is never the customer's to spend.
  return isStaff(work.actor.role) || card?.enteredBy === work.actor.userId ? card : undefined;
}

/** Books a new job at the same pin, whose drop will be this job's pickup. */
export async function swapJob(
  work,
  replaced,
  { date, pickupDate, sizeId = replaced.sizeId, cardToken, waiveRules },
) {
  const { wasteTypeId, address, lat, lng, pinSource, instructions, contactPhone } = replaced;
  const site = { wasteTypeId, address, lat, lng, pinSource, instructions, contactPhone };
  const request = {
    ...site,
    sizeId,
    replacedSizeId: replaced.sizeId,
    dropDate: date,
    pickupDate,
    waiveRules,
  };

  function judgeDates(dates, calendar, holds) {
    const refusalOf = (asked, within) =>
      datesRefusal(asked, within) ??
      keepUntilRefusal(work, holds, replaced, { date: asked.dropDate, sizeId });
    return enforceDates(
      { ...calendar, ...busyDays(work, holds, replaced.id) },
      (within) => {
        const refusal = refusalOf(dates, within);
        return refusal?.field === 'dropDate' ? Object.assign(refusal, { field: 'date' }) : refusal;
      },
      (within) => nearestDates(dates, within, SUGGESTIONS, (asked) => refusalOf(asked, within)),
    );
  }

  const customer = await findCustomer(work, replaced.customerId);
  const rental = await priceRental(work, request, customer, judgeDates);
  const card = await cardFor(work, replaced, cardToken);
  const swap = await placeJob(work, request, { rental, customer, card, swapOfId: replaced.id });
  await syncReplacedJob(work, swap);
  return swap;
}
