import { randomUUID } from 'node:crypto';

import type { SignInResponse } from '@quotepin/contracts';

import { getOnlyRow } from '../../apps/server/src/db/database';
import { type OrganizationRow, organizations } from '../../apps/server/src/db/tables/organizations';
import { createTestClient, sendApiRequest, type TestClient } from './testClient';
import type { TestServer } from './testServer';

export function createTestDomain(): string {
  return `${randomUUID()}.example.org`;
}

export function seedOrganization(
  server: TestServer,
  fields: Partial<OrganizationRow> = {}
): Promise<OrganizationRow> {
  return server.dependencies.database
    .insert(organizations)
    .values({
      name: 'Example Legal',
      domain: createTestDomain(),
      issuer: 'http://127.0.0.1',
      clientId: 'quotepin',
      ...fields,
    })
    .returning()
    .then(getOnlyRow);
}

/** Signs in the member of a new organization, through the accepting identity stand-in. */
export async function signInMember(
  server: TestServer,
  fields?: Partial<OrganizationRow>
): Promise<TestClient> {
  const { domain } = await seedOrganization(server, fields);
  const { body } = await sendApiRequest<SignInResponse>('POST', `${server.url}/auth/organization`, {
    email: `member@${domain}`,
    identityToken: 'stand-in',
    deviceName: 'Test client',
  });
  return createTestClient(server.url, body);
}
