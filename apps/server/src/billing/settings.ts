// SCAFFOLD
import { z } from 'zod';

export const billingSettingsSchema = z.object({});
export type BillingSettings = object;
