export { CardChooser } from './CardChooser';
export { PriceLines } from './PriceLines';
export { NEW_CARD, useCardChoice } from '../../hooks/useCardChoice';
