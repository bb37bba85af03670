import type { Usage } from '@quotepin/contracts';
import { getRemainingAnalysisRuns, getRemainingMinutes, getUsageMonth } from '@quotepin/core';
import { and, eq, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { analysisCharges, minuteCharges } from '../db/tables/usage';

const TOTAL_MINUTES = sql`coalesce(sum(${minuteCharges.minutes}), 0)`.mapWith(Number);

/** Returns the owner's usage in the current UTC month. */
export async function getUsage(database: Database, ownerId: string): Promise<Usage> {
  const month = getUsageMonth(new Date());
  const totals = await database
    .select({
      machineMinutes: TOTAL_MINUTES,
      analysisRuns: database.$count(
        analysisCharges,
        and(eq(analysisCharges.ownerId, ownerId), eq(analysisCharges.month, month))
      ),
    })
    .from(minuteCharges)
    .where(and(eq(minuteCharges.ownerId, ownerId), eq(minuteCharges.month, month)))
    .then(getOnlyRow);
  return { ownerId, month, ...totals };
}

/** Returns the minutes that the ledger holds for `fileId`, over all months. */
async function getChargedMinutes(
  { database, owner }: OwnerTransaction,
  fileId: string
): Promise<number> {
  const { minutes } = await database
    .select({ minutes: TOTAL_MINUTES })
    .from(minuteCharges)
    .where(and(eq(minuteCharges.ownerId, owner.id), eq(minuteCharges.fileId, fileId)))
    .then(getOnlyRow);
  return minutes;
}

/** Reports whether the plan has the part of `totalMinutes` that `fileId` was not yet charged for. */
export async function hasMinutesForFile(
  transaction: OwnerTransaction,
  fileId: string,
  totalMinutes: number
): Promise<boolean> {
  const { database, owner } = transaction;
  const unchargedMinutes = totalMinutes - (await getChargedMinutes(transaction, fileId));
  return unchargedMinutes <= getRemainingMinutes(owner.plan, await getUsage(database, owner.id));
}

/**
 * Raises the charge for `fileId` to `totalMinutes`, so a repeated call charges nothing. Returns
 * false, and charges nothing, when the plan has too few minutes left.
 */
export async function reserveMinutes(
  transaction: OwnerTransaction,
  fileId: string,
  totalMinutes: number
): Promise<boolean> {
  const minutes = totalMinutes - (await getChargedMinutes(transaction, fileId));
  if (minutes <= 0) return true;
  if (!(await hasMinutesForFile(transaction, fileId, totalMinutes))) return false;
  await transaction.database
    .insert(minuteCharges)
    .values({ ownerId: transaction.owner.id, fileId, month: getUsageMonth(new Date()), minutes })
    .onConflictDoUpdate({
      target: [minuteCharges.ownerId, minuteCharges.fileId, minuteCharges.month],
      set: { minutes: sql`${minuteCharges.minutes} + ${minutes}` },
    });
  return true;
}

export async function refundMinutes(
  { database, owner }: OwnerTransaction,
  fileId: string
): Promise<void> {
  await database
    .delete(minuteCharges)
    .where(and(eq(minuteCharges.ownerId, owner.id), eq(minuteCharges.fileId, fileId)));
}

/** Charges one run for a new analysis. Returns false when the plan has none left. */
export async function reserveAnalysisRun(
  { database, owner }: OwnerTransaction,
  analysisId: string
): Promise<boolean> {
  const usage = await getUsage(database, owner.id);
  if (getRemainingAnalysisRuns(owner.plan, usage) === 0) return false;
  await database
    .insert(analysisCharges)
    .values({ ownerId: owner.id, analysisId, month: usage.month });
  return true;
}

export async function refundAnalysisRun(
  { database, owner }: OwnerTransaction,
  analysisId: string
): Promise<void> {
  await database
    .delete(analysisCharges)
    .where(and(eq(analysisCharges.ownerId, owner.id), eq(analysisCharges.analysisId, analysisId)));
}
