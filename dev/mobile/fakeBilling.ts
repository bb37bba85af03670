// SCAFFOLD
import type { CreateBilling } from '../../apps/mobile/src/billing/billing';

export const createFakeBilling: CreateBilling = () => ({});
