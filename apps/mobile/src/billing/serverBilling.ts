// SCAFFOLD
import type { CreateBilling } from './billing';

export const createServerBilling: CreateBilling = () => ({});
