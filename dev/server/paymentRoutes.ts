// SCAFFOLD
import type { Dependencies } from '../../apps/server/src/dependencies';
import type { App } from '../../apps/server/src/http/openApi';

export function registerDevPaymentRoutes(app: App, dependencies: Dependencies): void {}
