import { type Account, profileSchema } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import { type ProfileRow, profiles } from '../db/tables/profiles';
import { getUsage } from '../usage/usageLedger';

export function getProfile(database: Database, ownerId: string): Promise<ProfileRow> {
  return database.select().from(profiles).where(eq(profiles.id, ownerId)).then(getOnlyRow);
}

export async function getAccount(database: Database, profile: ProfileRow): Promise<Account> {
  return { profile: profileSchema.parse(profile), usage: await getUsage(database, profile.id) };
}
