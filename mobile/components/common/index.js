// List is imported by its own path, which keeps the virtualised list out of a booking link's first load.
export { ErrorBoundary } from './ErrorBoundary';
export { PageBottomInset } from './pageInsets';
export { Screen } from './Screen';
export { EmptyState, ErrorState, QueryState } from './States';
export { STATUS_LOOK, StatusPill } from './StatusPill';
