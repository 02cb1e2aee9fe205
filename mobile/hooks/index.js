export { useBackButton } from './useBackButton';
export { useDebounced } from './useDebounced';
export { useForm } from './useForm';
export { useFormat } from './useFormat';
export { useReducedMotion } from './useReducedMotion';
export { useOnline, useSession } from './useSession';
export { useSpring } from './useSpring';
