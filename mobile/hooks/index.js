export { useBackButton } from './useBackButton';
export { useDebounced } from './useDebounced';
export { useForm } from './useForm';
export { useFormat } from './useFormat';
export { useLatest } from './useLatest';
export { useReducedMotion } from './useReducedMotion';
export { useOnline, useSession } from './useSession';
export { useSheet } from './useSheet';
export { useSpring } from './useSpring';
