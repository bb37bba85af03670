// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { JobHandler } from '../jobs/jobDefinition';

export function createTranscriptionJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [];
}
