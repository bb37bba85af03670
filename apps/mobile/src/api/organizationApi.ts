import { type OrganizationProvider, organizationProviderSchema } from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

export function fetchOrganizationProvider(
  http: HttpClient,
  email: string
): Promise<OrganizationProvider> {
  return http.sendJson({
    method: 'POST',
    path: '/auth/organization/provider',
    body: { email },
    responseSchema: organizationProviderSchema,
  });
}
