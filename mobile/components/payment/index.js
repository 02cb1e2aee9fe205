export { CardChooser } from './CardChooser';
export { PriceLines } from './PriceLines';
export { useCardChoice } from '../../hooks/useCardChoice';
