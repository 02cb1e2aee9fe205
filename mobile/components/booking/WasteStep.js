import { refusalText } from '#domain/refusal.js';
import { foldText } from '#domain/text.js';
import { useFormat } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { EmptyState } from '../common';
import { Choices, FieldError, Notice } from '../ui';

const ICONS = [
  ['tool', /constr|demo|remodel|renov|obra/],
  ['home', /house|home|junk|furniture|hogar/],
  ['sun', /yard|green|brush|garden|jardin/],
  ['layers', /roof|shingle|concrete|dirt|brick|rock|tierra/],
  ['refresh-cw', /recycl|metal|cardboard|recicl/],
];

const iconFor = (name) => ICONS.find(([, words]) => words.test(foldText(name)))?.[0] ?? 'trash-2';

export function WasteStep({ flow }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { offer, form, change, errorOf } = flow;
  const { size, wasteTypes } = form;
  if (wasteTypes.length === 0) {
    return (
      <EmptyState
        icon="trash-2"
        title={t('booking.waste.none', { size: size.label })}
        message={t('booking.waste.noneHint')}
      />
    );
  }

  const unfit = !form.wasteType && offer.wasteTypes.find(({ id }) => id === form.wasteTypeId);
  const unfitText =
    unfit && refusalText(t, { code: 'waste_not_allowed', params: { waste: unfit.name, size: size.label } });
  return (
    <>
      {form.wasteTypeId && !form.wasteType && !unfit && (
        <Notice tone="warning" message={t('booking.waste.gone')} />
      )}
      <FieldError message={unfitText || errorOf('wasteTypeId')} />
      <Choices
        label={t('booking.waste.title')}
        chosen={form.wasteType?.id}
        onChoose={(wasteTypeId) => change({ wasteTypeId })}
        options={wasteTypes.map(({ id, name, surchargeCents }) => ({
          id,
          icon: iconFor(name),
          title: name,
          subtitle: surchargeCents > 0 ? `+${money(surchargeCents)}` : t('booking.waste.noSurcharge'),
        }))}
      />
      {Boolean(offer.rules.bannedItems) && (
        <Notice
          tone="warning"
          icon="slash"
          title={t('booking.terms.banned')}
          message={offer.rules.bannedItems}
        />
      )}
    </>
  );
}
