import { ErrorBoundary } from '../components/common';

/** What goes around each screen. */
export const screenLayout = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

export const STACK_OPTIONS = {};
