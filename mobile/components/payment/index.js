export { CardChooser } from './CardChooser';
export { JobBill } from './JobBill';
export { PriceLines } from './PriceLines';
export { NEW_CARD, useCardChoice } from '../../hooks/useCardChoice';
