import { z } from 'zod';

/** Every price is in cents, which a currency such as JPY does not have. */
function isCurrencyWithCents(currency: string): boolean {
  if (!Intl.supportedValuesOf('currency').includes(currency)) return false;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

export const billingSettingsSchema = z.object({
  BILLING_CURRENCY: z
    .string()
    .toUpperCase()
    .refine(isCurrencyWithCents, 'must be an ISO 4217 currency with 2 decimal places, such as USD')
    .default('USD'),
  PRO_PRICE_CENTS: z.coerce.number().int().min(0).default(1499),
  PAYMENT_INSTRUCTIONS: z.string().default('Ask this server’s operator how to pay.'),
});
