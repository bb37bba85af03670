import { z } from 'zod';

import { idSchema } from './common';

/** What a member sees of their organization. */
export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The standards that the operator recorded. The app claims no certification of its own. */
  complianceStandards: z.array(z.string()),
  /** A file moves to the trash this many days after its creation. Null keeps files indefinitely. */
  retentionDays: z.int().nullable(),
});
export type Organization = z.infer<typeof organizationSchema>;

/** What a device needs to open an organization's OpenID Connect sign-in. */
export const organizationProviderSchema = z.object({ issuer: z.string(), clientId: z.string() });
export type OrganizationProvider = z.infer<typeof organizationProviderSchema>;

export const recordExportRequestSchema = z.object({ mutationId: idSchema });
