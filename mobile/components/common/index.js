export { AfterPaint } from './AfterPaint';
export { ErrorBoundary } from './ErrorBoundary';
export { List } from './List';
export { PageBottomInset } from './pageInsets';
export { Screen } from './Screen';
export { EmptyState, ErrorState, QueryState } from './States';
export { STATUS_LOOK, StatusPill } from './StatusPill';
