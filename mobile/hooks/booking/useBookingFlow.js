import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue, useState } from 'react';
import { addressKey } from '#domain/address.js';
import { datesRefusal } from '#domain/booking-dates.js';
import { formatPhone, parsePhone } from '#domain/contact.js';
import { startingPin } from '#domain/pin.js';
import { pricesFor, quoteRental } from '#domain/quote.js';
import { refusalText } from '#domain/refusal.js';
import { useTranslation } from '../../localization/useTranslation';
import { haptics } from '../../services/haptics';
import { useGetOfferQuery, useGetQuoteQuery, useLazyGeocodeQuery } from '../../store/endpoints/booking';
import { useRentalCalendar } from '../useRentalCalendar';
import { useSession } from '../useSession';
import { formOf, quoteRequestOf, stepOfField, stepsFor, stepToShow } from './steps';
import { useBookingDraft } from './useBookingDraft';
import { usePlace } from './usePlace';

/** The booking up to its quote: the form, the step on screen, the running price, and the ways forward and back. */
export function useBookingFlow() {
  const { t } = useTranslation();
  const session = useSession();
  const { isStaff } = session;
  const { draft, started, save, clear } = useBookingDraft();
  const [problem, setProblem] = useState(null);

  const offerQuery = useGetOfferQuery();
  const offer = offerQuery.data;
  const form = formOf(draft, offer, session);
  const { size, wasteType, customer } = form;
  const steps = stepsFor(isStaff);
  const wanted = stepToShow(steps, form);

  // The calendar is two steps on, so it is asked for once the choice of a size has been drawn.
  const calendarSize = useDeferredValue(size);
  const calendarQuery = useRentalCalendar({
    sizeId: calendarSize?.id,
    sizeLabel: calendarSize?.label,
    waived: form.waiveRules,
  });
  const { place, unserved } = usePlace(form);
  const [geocode, geocoding] = useLazyGeocodeQuery();
  const quoteQuery = useGetQuoteQuery(wanted.name === 'quote' ? quoteRequestOf(form, isStaff) : skipToken);

  // A refused quote is shown on the step that can fix it.
  const quoteRefusal = wanted.name === 'quote' && !quoteQuery.isFetching ? quoteQuery.error : null;
  const refusedStep = stepOfField(steps, quoteRefusal?.field);
  const step = refusedStep ?? wanted;
  const refusal = problem ?? (refusedStep && quoteRefusal);

  function change(changes) {
    setProblem(null);
    save({ step: step.name, agreed: null, ...changes });
  }

  function refuse(error) {
    haptics.error();
    setProblem(error);
    const at = stepOfField(steps, error.field);
    if (at) save({ step: at.name });
  }

  function advance(changes, name = form.reviewed ? 'quote' : steps[step.index + 1].name) {
    change({ step: name, reviewed: form.reviewed || name === 'quote', ...changes });
  }

  /** Starts the pin for an address, and keeps the one already placed if that is the same address. */
  async function locate(address, extras) {
    const { data: place, error } = await geocode({ address, customerId: customer.id });
    if (error) return refuse(error);
    const same = form.pinnedAddress && addressKey(form.pinnedAddress) === addressKey(address);
    const pin = same ? {} : { pin: startingPin(place), pinConfirmed: false };
    save({ address, pinnedAddress: address, step: 'pin', agreed: null, ...pin, ...extras });
    setProblem(null);
  }

  function next() {
    const faults = step.faults?.(form);
    if (faults) {
      const fields = Object.fromEntries(
        faults.map((fault) => [fault.field, refusalText(t, fault)]).reverse(),
      );
      return refuse({ field: faults[0].field, message: fields[faults[0].field], details: { fields } });
    }
    if (refusedStep) quoteQuery.refetch();
    switch (step.name) {
      case 'dates':
        // The calendar is already saying why.
        return calendarQuery.data && datesRefusal(form, calendarQuery.data) ? haptics.error() : advance();
      case 'address':
        return locate(form.address);
      case 'pin':
        return advance({ pinConfirmed: true });
      case 'quote': {
        const { totalCents } = quoteQuery.currentData;
        return advance({ agreed: { totalCents, termsVersion: offer.termsVersion } }, 'pay');
      }
      case 'instructions':
        return advance({ contactPhone: formatPhone(parsePhone(form.contactPhone)) });
      case 'size':
        return advance({ sizeId: size.id });
      case 'waste':
        return advance({ wasteTypeId: wasteType.id });
      default:
        return advance();
    }
  }

  const zone = place?.zone;
  const taxExempt = isStaff ? customer.taxExempt : offer?.taxExempt;
  const prices = size && pricesFor({ size, wasteType, zone, taxRatePct: offer.taxRatePct, taxExempt });
  const quote = quoteQuery.currentData ?? (prices && quoteRental({ ...form, prices }));

  return {
    offerQuery,
    offer,
    calendarQuery,
    quoteQuery,
    place,
    unserved,
    form,
    started,
    steps,
    step,
    totalCents: (step.name === 'pay' ? form.agreed : quote)?.totalCents,
    isFinalPrice: Boolean(zone || quoteQuery.currentData),
    refusal,
    errorOf: (field) =>
      refusal?.details?.fields?.[field] ?? (refusal?.field === field ? refusal.message : undefined),
    busy: geocoding.isFetching || quoteQuery.isFetching,
    change,
    advance,
    locate,
    next,
    refuse,
    dismiss: () => setProblem(null),
    clear,
    goTo: (name) => change({ step: name }),
    back: step.index > 0 ? () => change({ step: steps[step.index - 1].name }) : undefined,
  };
}
