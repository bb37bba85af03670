import { eq } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import { type OrganizationRow, organizations } from '../db/tables/organizations';
import { ApiError } from '../http/apiError';

export function getEmailDomain(email: string): string {
  return email.replace(/.*@/, '');
}

export function getOrganization(database: Database, orgId: string): Promise<OrganizationRow> {
  return database.select().from(organizations).where(eq(organizations.id, orgId)).then(getOnlyRow);
}

async function findOrganizationByDomain(
  database: Database,
  domain: string
): Promise<OrganizationRow | undefined> {
  const [organization] = await database
    .select()
    .from(organizations)
    .where(eq(organizations.domain, domain));
  return organization;
}

export async function getOrganizationByDomain(
  database: Database,
  domain: string
): Promise<OrganizationRow> {
  const organization = await findOrganizationByDomain(database, domain);
  if (!organization)
    throw new ApiError('organization_not_found', `No organization has the domain ${domain}`);
  return organization;
}

/** Guards every sign-in method but the organization's own. */
export async function refuseOrganizationEmail(database: Database, email: string): Promise<void> {
  const domain = getEmailDomain(email);
  if (await findOrganizationByDomain(database, domain)) {
    throw new ApiError(
      'organization_sign_in_required',
      `The domain ${domain} signs in through POST /auth/organization`
    );
  }
}
