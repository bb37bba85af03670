import { type Template, type TemplateContent, templateSchema } from '@quotepin/contracts';
import { BUILT_IN_TEMPLATES } from '@quotepin/core';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import { templates } from '../db/tables/templates';
import { refuseDeletedId, requireRow } from '../http/ownedRows';

/** Returns the built-in templates and the owner's own. */
export async function listTemplates(database: Database, ownerId: string): Promise<Template[]> {
  const rows = await database
    .select()
    .from(templates)
    .where(eq(templates.ownerId, ownerId))
    .orderBy(templates.name);
  return [...BUILT_IN_TEMPLATES, ...rows.map(row => templateSchema.parse(row))];
}

export async function getTemplate(
  database: Database,
  ownerId: string,
  templateId: string
): Promise<Template> {
  const template = (await listTemplates(database, ownerId)).find(({ id }) => id === templateId);
  return requireRow(template, 'templates', templateId);
}

export async function saveTemplate(
  transaction: OwnerTransaction,
  id: string,
  content: TemplateContent,
  mutationId: string
): Promise<Template> {
  const { database, owner, changeSequence } = transaction;
  await refuseDeletedId(transaction, id);
  if (await recordMutation(transaction, mutationId)) {
    await database
      .insert(templates)
      .values({ ...content, id, ownerId: owner.id, changeSequence })
      .onConflictDoUpdate({
        target: templates.id,
        set: { ...content, changeSequence },
        setWhere: eq(templates.ownerId, owner.id),
      });
  }
  return getTemplate(database, owner.id, id);
}
