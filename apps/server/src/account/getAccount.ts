import { type Account, accountSchema } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import { type ProfileRow, profiles } from '../db/tables/profiles';
import { getOrganization } from '../organizations/organizationRows';
import { getUsage } from '../usage/usageLedger';

export function getProfile(database: Database, ownerId: string): Promise<ProfileRow> {
  return database.select().from(profiles).where(eq(profiles.id, ownerId)).then(getOnlyRow);
}

export async function getAccount(database: Database, profile: ProfileRow): Promise<Account> {
  return accountSchema.parse({
    profile,
    usage: await getUsage(database, profile.id),
    organization: profile.orgId ? await getOrganization(database, profile.orgId) : undefined,
  });
}
