import type { Plan, Usage } from '@quotepin/contracts';

interface PlanLimits {
  machineMinutes: number;
  analysisRuns: number;
}

/** Limits per UTC month. */
export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { machineMinutes: 45, analysisRuns: 5 },
  pro: { machineMinutes: 1200, analysisRuns: Infinity },
};

export function getBillableMinutes(durationSec: number): number {
  return Math.max(1, Math.ceil(durationSec / 60));
}

export function getRemainingMinutes(plan: Plan, usage: Usage): number {
  return Math.max(0, PLAN_LIMITS[plan].machineMinutes - usage.machineMinutes);
}

export function getRemainingAnalysisRuns(plan: Plan, usage: Usage): number {
  return Math.max(0, PLAN_LIMITS[plan].analysisRuns - usage.analysisRuns);
}

/** Returns the UTC month of `date` as YYYY-MM. */
export function getUsageMonth(date: Date): string {
  return date.toISOString().slice(0, 7);
}

/** Returns the first instant after the UTC `month` (YYYY-MM). */
export function getUsageResetDate(month: string): Date {
  const resetDate = new Date(`${month}-01T00:00:00Z`);
  resetDate.setUTCMonth(resetDate.getUTCMonth() + 1);
  return resetDate;
}
