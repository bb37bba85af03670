import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useErrorToast } from '../design/Toast';

/**
 * A query is cached only while a component shows it. A failed `useMutation` shows its error as a
 * toast, unless it has an `onError` of its own.
 */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const showError = useErrorToast();
  const [queryClient] = useState(() => {
    const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
    return new QueryClient({
      defaultOptions: { queries: options, mutations: options },
      mutationCache: new MutationCache({
        onError(error, _variables, _result, mutation) {
          if (!mutation.options.onError) showError(error);
        },
      }),
    });
  });
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
