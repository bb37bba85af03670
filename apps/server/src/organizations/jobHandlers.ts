// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { JobHandler } from '../jobs/jobDefinition';

export function createOrganizationJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [];
}
