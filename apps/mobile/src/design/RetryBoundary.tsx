import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { QueryFallback } from './QueryFallback';

function RetryFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <QueryFallback query={{ error, refetch: resetErrorBoundary }} />;
}

/** Replaces `children` with Retry when they throw. An uncaught render error would end the app. */
export function RetryBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RetryFallback}>{children}</ErrorBoundary>;
}
