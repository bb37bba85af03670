import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { Billing } from './billing';

export const BillingContext = createContext<Billing | null>(null);

export function useBilling(): Billing {
  const billing = useContext(BillingContext);
  invariant(billing, 'useBilling requires a BillingProvider');
  return billing;
}
