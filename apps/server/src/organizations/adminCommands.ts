import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';
import { z } from 'zod';

import type { Database, DatabasePool } from '../db/database';
import { type OrganizationRow, organizations } from '../db/tables/organizations';
import { ApiError } from '../http/apiError';
import { readAuditEvents } from './auditLog';
import { getOrganizationByDomain } from './organizationRows';

const MAX_RETENTION_DAYS = 36_500;

/** Signing keys are fetched from the issuer, so plain HTTP is accepted on loopback only. */
const issuerSchema = z.union(
  [z.url({ protocol: /^https$/ }), z.url({ protocol: /^http$/, hostname: /^127\.0\.0\.1$/ })],
  'Must be an https:// URL'
);

const createOptionsSchema = z.object({
  name: z.string().trim().min(1),
  domain: z.string().trim().toLowerCase().regex(z.regexes.domain, 'Must be a domain name'),
  issuer: issuerSchema,
  clientId: z.string().trim().min(1),
  complianceStandards: z.array(z.string().trim().min(1)).optional(),
  retentionDays: z.coerce.number().int().min(1).max(MAX_RETENTION_DAYS).optional(),
});

async function createOrganization(database: Database, options: unknown): Promise<OrganizationRow> {
  const { data, error } = createOptionsSchema.safeParse(options);
  if (error) throw new ApiError('invalid_request', z.prettifyError(error));
  const [organization] = await database
    .insert(organizations)
    .values(data)
    .onConflictDoNothing()
    .returning();
  if (!organization)
    throw new ApiError('invalid_request', `An organization already has the domain ${data.domain}`);
  return organization;
}

async function* formatAuditLog(database: Database, orgId: string): AsyncGenerator<string> {
  for await (const event of readAuditEvents(database, orgId)) yield `${JSON.stringify(event)}\n`;
}

export function registerOrganizationCommands(
  program: Command,
  runWithDatabase: (action: (context: { database: DatabasePool }) => Promise<void>) => Promise<void>
): void {
  program
    .command('create-organization')
    .description("send an email domain's sign-ins to its OpenID Connect provider")
    .requiredOption('--name <name>', 'the name that members see')
    .requiredOption('--domain <domain>', 'the email domain, such as example.org')
    .requiredOption('--issuer <url>', "the provider's issuer, exactly as in its tokens")
    .requiredOption('--client-id <id>', "the app's public client at the provider")
    .option('--compliance-standards <names...>', 'the standards that the badge shows')
    .option('--retention-days <count>', 'move files to the trash at this age')
    .action((options: unknown) =>
      runWithDatabase(async ({ database }) => {
        const { id, domain } = await createOrganization(database, options);
        console.log(`Created organization ${id} for ${domain}`);
      })
    );

  program
    .command('export-audit-log <domain> <output-path>')
    .description("write an organization's audit log as JSON Lines, oldest event first")
    .action((domain: string, outputPath: string) =>
      runWithDatabase(async ({ database }) => {
        const { id } = await getOrganizationByDomain(database, domain.toLowerCase());
        await pipeline(formatAuditLog(database, id), createWriteStream(outputPath));
        console.log(`Wrote ${outputPath}`);
      })
    );
}
