import { AddressStep } from './AddressStep';
import { CustomerStep } from './CustomerStep';
import { DatesStep } from './DatesStep';
import { InstructionsStep } from './InstructionsStep';
import { PinStep } from './PinStep';
import { QuoteStep } from './QuoteStep';

const STEP_VIEWS = {
  customer: CustomerStep,
  dates: DatesStep,
  address: AddressStep,
  pin: PinStep,
  instructions: InstructionsStep,
  quote: QuoteStep,
};

export default function LaterStep(props) {
  const StepView = STEP_VIEWS[props.flow.step.name];
  return <StepView {...props} />;
}
