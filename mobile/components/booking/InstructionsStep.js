import { useRef } from 'react';
import { LIMITS } from '#domain/schemas/common.js';
import { useTranslation } from '../../localization/useTranslation';
import { Chip, Field, Row, Section } from '../ui';

const PLACEMENTS = ['driveway', 'street', 'left', 'right', 'boards', 'call'];

export function InstructionsStep({ flow }) {
  const { t } = useTranslation();
  const { form, change, next, errorOf } = flow;
  const { instructions } = form;
  const input = useRef(null);
  const append = (words) => change({ instructions: `${instructions.trim()} ${words}`.trimStart() });
  const remove = (words) =>
    change({ instructions: instructions.replace(words, '').replace(/ {2,}/g, ' ').trim() });

  function addGateCode() {
    const words = t('booking.instructions.gateWords');
    if (!instructions.includes(words)) append(`${words} `);
    input.current?.focus();
  }

  return (
    <>
      <Field
        kind="phone"
        icon="phone"
        label={t('booking.instructions.phone')}
        hint={t('booking.instructions.phoneHint')}
        enterKeyHint="done"
        value={form.contactPhone}
        error={errorOf('contactPhone')}
        onChangeText={(contactPhone) => change({ contactPhone })}
        onSubmitEditing={next}
      />
      <Section title={t('booking.instructions.placement')}>
        <Row wrap>
          {PLACEMENTS.map((placement) => {
            const label = t(`booking.instructions.choices.${placement}`);
            const selected = instructions.includes(`${label}.`);
            return (
              <Chip
                key={placement}
                label={label}
                selected={selected}
                onPress={() => (selected ? remove : append)(`${label}.`)}
              />
            );
          })}
          <Chip icon="key" label={t('booking.instructions.gate')} onPress={addGateCode} />
        </Row>
      </Section>
      <Field
        ref={input}
        multiline
        counter
        label={t('booking.instructions.label')}
        placeholder={t('booking.instructions.example')}
        maxLength={LIMITS.instructions}
        value={instructions}
        error={errorOf('instructions')}
        onChangeText={(typed) => change({ instructions: typed })}
      />
    </>
  );
}
