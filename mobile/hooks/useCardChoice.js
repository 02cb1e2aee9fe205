import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { card } from '#domain/schemas/booking.js';
import { useForm } from './useForm';
import { useGetSavedCardsQuery } from '../store/endpoints/booking';
import { sendRequest } from '../store/request';
import { cardInput } from '../utils/cardText';

export const NEW_CARD = 'new';
export const NO_CARD = 'none';

const BLANK = { number: '', expiry: '', cvc: '' };

/**
 * The state behind a CardChooser. `await choice.token()` gives the card's token, null for no card, or undefined when
 * the chooser is showing what is wrong. The number and CVC live only here and go only to the server, never into
 * Redux or storage. A real processor's card entry replaces this hook's `tokenize` and CardFields.
 * @param customerId for staff: whose saved cards to offer
 * @param saved false offers none
 * @param optional adds "no card"
 * @param preferred `{brand, last4}` of the saved card to start on, or NEW_CARD
 */
export function useCardChoice({ customerId, saved = true, optional, preferred, url = '/cards' } = {}) {
  const dispatch = useDispatch();
  const savedQuery = useGetSavedCardsQuery(customerId, { skip: !saved });
  const cards = savedQuery.currentData ?? [];
  const [picked, pick] = useState(null);
  const issued = useRef({});

  const usual =
    cards.find(({ brand, last4 }) => brand === preferred?.brand && last4 === preferred.last4) ?? cards[0];
  const fallback = preferred === NEW_CARD ? NEW_CARD : (usual?.cardToken ?? (optional ? NO_CARD : NEW_CARD));
  const onOffer = [NEW_CARD, optional && NO_CARD, ...cards.map(({ cardToken }) => cardToken)];
  const chosen = onOffer.includes(picked) ? picked : fallback;

  // The same card gives the same token, so that a retry repeats its request exactly.
  async function tokenize(body) {
    const typed = JSON.stringify(body);
    if (issued.current.typed !== typed) {
      const { data, error } = await dispatch(
        sendRequest({ url, method: 'POST', body, idempotencyKey: null }),
      );
      if (error) throw error;
      issued.current = { typed, token: data.cardToken };
    }
    issued.current.fresh = true;
  }
  const form = useForm({ schema: card, initial: BLANK, toInput: cardInput, onSubmit: tokenize });

  async function token() {
    if (chosen !== NEW_CARD) return chosen === NO_CARD ? null : chosen;
    pick(NEW_CARD);
    issued.current.fresh = false;
    await form.submit();
    return issued.current.fresh ? issued.current.token : undefined;
  }

  /** After a decline: an empty form for another card. */
  function startOver() {
    issued.current = {};
    form.reset(BLANK);
    pick(NEW_CARD);
  }

  return {
    cards,
    optional,
    chosen,
    pick,
    form,
    token,
    startOver,
    loading: savedQuery.isLoading,
    busy: form.busy,
  };
}
