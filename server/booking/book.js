import { randomUUID } from 'node:crypto';
import { isFarFrom } from '#domain/pin.js';
import { conflict, Refusal } from '#domain/refusal.js';
import { isStaff } from '#domain/roles.js';
import { findUsableCard } from '../billing/cards.js';
import { payByCard } from '../billing/collect.js';
import {
  findCustomer,
  findNamedCustomer,
  namedCustomerRecord,
  noteContactPhone,
  ownCustomerRecord,
} from '../customers/records.js';
import { zipCentre } from '../geocode/zips.js';
import { presentQuote } from '../jobs/present.js';
import { nextNumber, saveJob, startJob } from '../jobs/store.js';
import { raiseAlert, recordEvent, resolveAlerts } from '../jobs/timeline.js';
import { notifyOfRequest } from '../notifications/notify.js';
import { priceRental } from './price.js';
import { hasTooManyUnheld, MAX_UNHELD_REQUESTS } from './unheld.js';

/** Whom staff are quoting for. An exemption that they enter counts before it is saved. */
async function callerOf(scope, { customer }) {
  const known = customer && (await findNamedCustomer(scope, customer));
  return customer?.taxExempt ? { ...known, taxExempt: true } : known;
}

export async function quoteFor(scope, request, t) {
  const { role, userId } = scope.actor;
  const customer = isStaff(role) ? await callerOf(scope, request) : await findCustomer(scope, userId);
  return presentRental(await priceRental(scope, request, customer), t);
}

const presentRental = ({ quote, prices, freeCancelUntil, termsVersion }, t) => ({
  ...presentQuote(quote, t),
  prices,
  freeCancelUntil,
  termsVersion,
});

/** Flags a pin that is far from its ZIP. It may be right, so it is not refused. */
export function checkPin(work, job) {
  const pinFar = Number(isFarFrom(zipCentre(job.zip), job));
  if (pinFar && !job.pinFar) raiseAlert(work, job, 'pin_far');
  if (!pinFar) resolveAlerts(work, job, 'pin_far');
  job.pinFar = pinFar;
}

/** Makes a requested job from a priced rental, and asks for a hold on the card if there is one. */
export async function placeJob(work, request, { rental, customer, card, swapOfId = null }) {
  const { business, actor, now } = work;
  if (!isStaff(actor.role) && (await hasTooManyUnheld(work, actor.userId))) {
    throw new Refusal('too_many_unheld', { status: 429, params: { max: MAX_UNHELD_REQUESTS } });
  }
  const contactPhone = request.contactPhone ?? customer.phone;
  if (!contactPhone) throw new Refusal('phone_invalid', { field: 'contactPhone' });
  await noteContactPhone(work, customer, contactPhone);

  const { sizeId, wasteTypeId, address, lat, lng, pinSource, instructions, dropDate, pickupDate } = request;
  const { zip, zoneId, prices, freeCancelUntil } = rental;
  const { terms: text, bannedItems } = business;
  const job = startJob(work, {
    id: randomUUID(),
    businessId: business.id,
    number: await nextNumber(work, 'lastJobNumber'),
    version: 0,
    status: 'requested',
    customerId: customer.id,
    customerName: customer.name,
    contactPhone,
    sizeId,
    sizeLabel: prices.sizeLabel,
    wasteTypeId,
    wasteTypeName: prices.wasteTypeName,
    address,
    zip,
    zoneId,
    lat,
    lng,
    pinSource,
    instructions,
    dropDate,
    pickupDate,
    swapOfId,
    prices,
    discounts: [],
    freeCancelUntil,
    quoteCents: rental.quote.subtotalCents,
    overageCents: 0,
    lateCents: 0,
    feesCents: 0,
    terms: text || bannedItems ? { text, bannedItems, agreedAt: now } : null,
    bookedBy: actor.userId,
    bookedDate: work.today,
    createdAt: now,
  });
  recordEvent(work, job, 'requested', { fromStatus: null });
  recordWaiver(work, job, rental.waivedRule);
  checkPin(work, job);
  if (card) await payByCard(work, job, card, actor.userId);
  await saveJob(work, job);
  if (job.payments.length === 0) await notifyOfRequest(work, job);
  return job;
}

export function recordWaiver(work, job, rule) {
  if (rule) recordEvent(work, job, 'rule_waived', { params: { context: rule } });
}

function customerBooking(work, { customer, cardToken }) {
  if (isStaff(work.actor.role)) {
    if (!customer) throw new Refusal('customer_needed', { field: 'customer' });
    return namedCustomerRecord(work, customer);
  }
  if (!cardToken && work.adapters.provider) throw new Refusal('card_needed', { field: 'cardToken' });
  return ownCustomerRecord(work, work.actor.userId);
}

export async function bookJob(work, request, t) {
  const customer = await customerBooking(work, request);
  const rental = await priceRental(work, request, customer);
  const { totalCents } = rental.quote;
  const changed = (code) =>
    conflict(code, { params: { cents: totalCents }, details: { quote: presentRental(rental, t) } });
  if ((request.expectedTotalCents ?? totalCents) !== totalCents) throw changed('quote_changed');
  if ((request.termsVersion ?? rental.termsVersion) !== rental.termsVersion) throw changed('terms_changed');
  const card = request.cardToken && (await findUsableCard(work, request.cardToken, customer.id));
  return placeJob(work, request, { rental, customer, card });
}
