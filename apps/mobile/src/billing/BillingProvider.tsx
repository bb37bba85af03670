import { type ReactNode, useMemo } from 'react';

import { useSession } from '../session/useSession';
import type { CreateBilling } from './billing';
import { BillingContext } from './useBilling';

interface BillingProviderProps {
  createBilling: CreateBilling;
  children: ReactNode;
}

export function BillingProvider({ createBilling, children }: BillingProviderProps): ReactNode {
  const { api } = useSession();
  const billing = useMemo(() => createBilling(api), [api, createBilling]);
  return <BillingContext value={billing}>{children}</BillingContext>;
}
