import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSession } from '../../hooks';
import { useBackAStep } from '../../hooks/booking/useBackAStep';
import { useTranslation } from '../../localization/useTranslation';
import { space } from '../../styles';
import { Screen } from '../common';
import { AfterPaint, Button, Entering, IconButton, Sheet } from '../ui';
import { AddressStep } from './AddressStep';
import { CustomerStep } from './CustomerStep';
import { DatesStep } from './DatesStep';
import { InstructionsStep } from './InstructionsStep';
import { PayStep } from './PayStep';
import { PinStep } from './PinStep';
import { Progress } from './Progress';
import { QuoteStep } from './QuoteStep';
import { SizeStep } from './SizeStep';
import { StepFooter } from './StepFooter';
import { WasteStep } from './WasteStep';

const STEP_VIEWS = {
  customer: CustomerStep,
  size: SizeStep,
  waste: WasteStep,
  dates: DatesStep,
  address: AddressStep,
  pin: PinStep,
  instructions: InstructionsStep,
  quote: QuoteStep,
  pay: PayStep,
};

export function Wizard({ flow, checkout }) {
  const { t } = useTranslation();
  const { business, isStaff } = useSession();
  const { step, steps, form, offer, refusal } = flow;
  const [leaving, setLeaving] = useState(false);
  const page = useRef(null);
  const title = t(`booking.${step.name}.title`);
  const StepView = STEP_VIEWS[step.name];
  const back = checkout.busy ? () => {} : flow.back;
  const party = isStaff ? form.customer.name : business.name;
  const onLeave = useBackAStep(back);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  // Each step keeps its errors at the top.
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [step.name, refusal]);

  function discard() {
    flow.clear();
    onLeave();
  }

  return (
    <Screen
      title={title}
      subtitle={step.name === 'pin' ? form.address : party || t('booking.customer.phoneBooking')}
      header={<Progress current={step.number} count={steps.at(-1).number} />}
      onBack={back ?? onLeave}
      right={
        flow.started && (
          <IconButton
            variant="header"
            icon="x"
            label={t('booking.leave.button')}
            disabled={checkout.busy}
            onPress={() => setLeaving(true)}
          />
        )
      }
      footer={
        (offer.sizes.length > 0 || step.name === 'customer') && <StepFooter flow={flow} checkout={checkout} />
      }
      scrollRef={page}
    >
      <Entering key={step.name} as="step" style={STEP}>
        <AfterPaint>
          <StepView flow={flow} checkout={checkout} />
        </AfterPaint>
      </Entering>
      {leaving && <LeaveSheet onKeep={onLeave} onDiscard={discard} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}

function LeaveSheet({ onKeep, onDiscard, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button title={t('booking.leave.keep')} onPress={onKeep} />
      <Button variant="dangerSoft" title={t('booking.leave.discard')} onPress={onDiscard} />
    </>
  );
  return (
    <Sheet
      title={t('booking.leave.title')}
      subtitle={t('booking.leave.hint')}
      footer={footer}
      onClose={onClose}
    />
  );
}

const STEP = { flexGrow: 1, gap: space.md };
