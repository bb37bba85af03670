import type { Account, UpdateAccountRequest } from '@quotepin/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { patchAccount } from '../api/accountApi';
import { useSession } from '../session/useSession';

export function useUpdateAccount(): UseMutationResult<Account, Error, UpdateAccountRequest> {
  const { api, status } = useSession();
  return useMutation({
    mutationFn: (changes: UpdateAccountRequest) => patchAccount(api, changes),
    onSuccess: account => status.setState({ account }),
  });
}
