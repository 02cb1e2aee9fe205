export { ActionSheet } from './ActionSheet';
export { CancelSheet } from './CancelSheet';
export { ExtendSheet } from './ExtendSheet';
export { MoneyMoves } from './MoneyMoves';
export { PaySheet } from './PaySheet';
export { PickupSheet } from './PickupSheet';
export { SwapSheet } from './SwapSheet';
export { useJobAction } from './useJobAction';
