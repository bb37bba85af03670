import type { SignInMethods } from '@quotepin/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSignInMethods } from '../api/authApi';
import { useAuth } from './useAuth';

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  const { http } = useAuth();
  return useQuery({ queryKey: ['signInMethods'], queryFn: () => fetchSignInMethods(http) });
}
