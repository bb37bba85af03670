// SCAFFOLD
import type { ReactNode } from 'react';

import type { CreateBilling } from './billing';

export function BillingProvider({
  children,
}: {
  createBilling: CreateBilling;
  children: ReactNode;
}): ReactNode {
  return children;
}
