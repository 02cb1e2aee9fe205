export { ApproximatePill } from './ApproximatePill';
export { PinEditor } from './PinEditor';
export { PinMap } from './PinMap';
