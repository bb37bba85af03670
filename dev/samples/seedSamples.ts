import { eq } from 'drizzle-orm';

import type { Database } from '../../apps/server/src/db/database';
import { profiles } from '../../apps/server/src/db/tables/profiles';
import { signInClient } from '../../tests/support/testClient';
import { TEST_LOGIN } from '../testLogin';
import { uploadSamples } from './uploadSamples';

/** Creates the test login with the sample interviews, unless it exists. */
export async function seedSamples(apiUrl: string, database: Database): Promise<void> {
  if ((await database.$count(profiles, eq(profiles.email, TEST_LOGIN.email))) > 0) return;
  const client = await signInClient(apiUrl, TEST_LOGIN.email);
  await uploadSamples(client);
  await client.fetchJson('POST', '/auth/sign-out');
}
