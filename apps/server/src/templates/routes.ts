// SCAFFOLD
import type { Dependencies } from '../dependencies';
import type { App } from '../http/openApi';

export function registerTemplateRoutes(app: App, dependencies: Dependencies): void {}
