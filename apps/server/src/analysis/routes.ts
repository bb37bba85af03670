// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { App } from '../http/openApi';

export function registerAnalysisRoutes(app: App, dependencies: Dependencies): void {}
