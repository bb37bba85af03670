// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { JobHandler } from '../jobs/jobDefinition';

export function createAccountPurgeJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [];
}
