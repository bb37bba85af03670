export const TRASH_RETENTION_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the started days until a file that was deleted at `deletedAt` is purged. */
export function getTrashDaysLeft(deletedAt: string, now: Date): number {
  const elapsedDays = Math.floor(Math.max(0, now.getTime() - Date.parse(deletedAt)) / DAY_MS);
  return Math.max(0, TRASH_RETENTION_DAYS - elapsedDays);
}
