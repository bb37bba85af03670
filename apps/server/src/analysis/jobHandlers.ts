// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { JobHandler } from '../jobs/jobDefinition';

export function createAnalysisJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [];
}
