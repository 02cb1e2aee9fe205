// The order of the booking, and what each step needs. `form` is a draft with its defaults filled in.
import { lruMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { hasWords } from '#domain/address.js';
import { formatPhone } from '#domain/contact.js';
import { pinOf } from '#domain/pin.js';
import { wasteFitsSize } from '#domain/quote.js';
import { address, instructions, newCustomer } from '#domain/schemas/booking.js';
import { because, check, phone } from '#domain/schemas/common.js';

const street = address.refine(hasWords, because('street_missing'));

const customerOf = ({ id, name, phone: typedPhone, email, taxExempt }) =>
  id ? { id } : { name, phone: typedPhone, email: email.trim() || undefined, taxExempt };

/** Every redraw asks which steps are done, and reading a phone number is slow, so the last answer is kept. */
function faultsIn(shape) {
  const schema = z.object(shape);
  const isSame = (one, other) => Object.keys(shape).every((field) => one[field] === other[field]);
  return lruMemoize((input) => check(schema, input).faults, isSame);
}

const customerFaults = faultsIn({ customer: z.preprocess(customerOf, newCustomer) });
const unless = (given, field, code) => (given ? undefined : [{ field, code }]);

/** `fields` are those that a refusal can name. `faults(form)` says what still keeps the step from being done. */
const STEPS = [
  {
    name: 'customer',
    staffOnly: true,
    fields: ['customer'],
    faults: (form) => (form.customer.id ? undefined : customerFaults(form)),
  },
  { name: 'size', fields: ['sizeId'], faults: (form) => unless(form.size, 'sizeId', 'size_needed') },
  {
    name: 'waste',
    fields: ['wasteTypeId'],
    faults: (form) => unless(form.wasteType, 'wasteTypeId', 'waste_needed'),
  },
  {
    name: 'dates',
    fields: ['dropDate', 'pickupDate'],
    faults: (form) => unless(form.dropDate && form.pickupDate, 'dropDate', 'dates_needed'),
  },
  {
    name: 'address',
    fields: ['address'],
    faults: faultsIn({ address: street }),
    isSettled: (form) => form.pinnedAddress === form.address,
  },
  {
    name: 'pin',
    continues: true,
    fields: ['lat', 'lng'],
    faults: (form) => unless(!form.pin?.unplaced, 'lat', 'pin_needed'),
    isSettled: (form) => form.pinConfirmed,
  },
  {
    name: 'instructions',
    fields: ['instructions', 'contactPhone'],
    faults: faultsIn({ instructions, contactPhone: phone }),
  },
  { name: 'quote', fields: [], isSettled: (form) => form.agreed },
  { name: 'pay', fields: [] },
];

/** The steps that this person takes. One that `continues` another shares its `number`. */
export function stepsFor(isStaff) {
  const steps = STEPS.filter(({ staffOnly }) => isStaff || !staffOnly);
  const numberAt = (index) => steps.slice(0, index + 1).filter(({ continues }) => !continues).length;
  return steps.map((step, index) => ({ ...step, index, number: numberAt(index) }));
}

/** The step that the draft asks for, or an earlier one that isn't done. */
export function stepToShow(steps, form) {
  const isDone = ({ faults, isSettled }) => !faults?.(form) && (!isSettled || isSettled(form));
  return form.step ? steps.find((step) => step.name === form.step || !isDone(step)) : steps[0];
}

export const stepOfField = (steps, field) =>
  steps.find(({ fields }) => fields.includes(field?.split('.')[0]));

const chosenOrOnly = (items, id) =>
  id ? items.find((item) => item.id === id) : items.length === 1 ? items[0] : undefined;

/** A draft with its size and waste type looked up, and with what needn't be asked filled in. */
export function formOf(draft, offer, { user, isStaff }) {
  const size = chosenOrOnly(offer?.sizes ?? [], draft.sizeId);
  const wasteTypes = size ? offer.wasteTypes.filter((type) => wasteFitsSize(type, size.id)) : [];
  const knownPhone = (isStaff ? draft.customer.phone : user?.phone) ?? '';
  return {
    ...draft,
    size,
    wasteTypes,
    wasteType: chosenOrOnly(wasteTypes, draft.wasteTypeId),
    contactPhone: draft.contactPhone ?? formatPhone(knownPhone),
  };
}

export const quoteRequestOf = (form, isStaff) => ({
  sizeId: form.size.id,
  wasteTypeId: form.wasteType.id,
  dropDate: form.dropDate,
  pickupDate: form.pickupDate,
  address: form.address,
  ...(isStaff && { customer: customerOf(form.customer), waiveRules: form.waiveRules }),
});

export const bookingRequestOf = (form, isStaff) => ({
  ...quoteRequestOf(form, isStaff),
  ...pinOf(form.pin),
  instructions: form.instructions,
  contactPhone: form.contactPhone,
  expectedTotalCents: form.agreed.totalCents,
  termsVersion: form.agreed.termsVersion ?? undefined,
});
