import { useState } from 'react';
import { pinOf } from '#domain/pin.js';
import { LIMITS } from '#domain/schemas/common.js';
import { useDebounced, useFormat } from '../../../hooks';
import { useTranslation } from '../../../localization/useTranslation';
import { useGeocodeQuery } from '../../../store/endpoints/booking';
import { PinEditor } from '../../map';
import { ActionSheet } from '../../sheets';
import { withPrice } from '../../sheets/moneyLabel';
import { Field } from '../../ui';
import { useTyped } from './useTyped';

/** The pin stays where it is while the ZIP does, and otherwise starts again where the new address is found. */
function usePinFor(job, typedAddress) {
  const address = useDebounced(typedAddress.trim());
  const { data: found } = useGeocodeQuery({ address, customerId: job.customerId }, { skip: !address });
  const start = found && found.zip !== job.zip && found.lat != null ? found : job;
  const [moved, setMoved] = useState(null);
  const movedPin = moved?.zip === start.zip ? moved.pin : null;
  return {
    zip: start.zip,
    centre: found?.centre,
    pin: movedPin ?? pinOf(start),
    isMoved: Boolean(movedPin),
    move: (pin) => setMoved({ zip: start.zip, pin }),
  };
}

/** Corrects the address, pin, instructions and phone. Another zone may change the price. */
export function DetailsSheet({ job, sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useTyped({
    address: job.address,
    instructions: job.instructions,
    contactPhone: format.phone(job.contactPhone),
  });
  const { zip, centre, pin, isMoved, move } = usePinFor(job, typed.values.address);

  return (
    <ActionSheet
      {...sheet}
      {...typed.sheet}
      body={{ ...typed.values, ...((isMoved || zip !== job.zip) && pinOf(pin)) }}
      dirty={typed.sheet.dirty || isMoved}
      job={job}
      action="details"
      title={t('dispatch.action.details')}
      confirmLabel={withPrice(t, t('common.save'), job)}
      doneMessage={t('common.saved')}
    >
      {({ errorOf }) => (
        <>
          <Field
            label={t('dispatch.field.address')}
            autoCorrect={false}
            maxLength={LIMITS.address}
            {...typed.field('address', errorOf)}
          />
          <Field
            multiline
            counter
            label={t('dispatch.field.instructions')}
            maxLength={LIMITS.instructions}
            {...typed.field('instructions', errorOf)}
          />
          <Field
            kind="phone"
            autoComplete="off"
            label={t('dispatch.field.contactPhone')}
            {...typed.field('contactPhone', errorOf)}
          />
          <PinEditor key={zip} pin={pin} centre={centre} onChange={move} />
        </>
      )}
    </ActionSheet>
  );
}
