// SCAFFOLD
import type { OwnerTransaction } from '../db/ownerTransaction';

/** Removes every quote and claim that derives from `fileId` from the owner's analyses. */
export async function removeFileFromAnalyses(
  transaction: OwnerTransaction,
  fileId: string
): Promise<void> {}
