import { OpenAPIHono } from '@hono/zod-openapi';
import { secureHeaders } from 'hono/secure-headers';

import { registerAccountRoutes } from './account/routes';
import { registerAnalysisRoutes } from './analysis/routes';
import { registerPublicAuthRoutes, registerSessionRoutes } from './auth/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerBookmarkRoutes } from './bookmarks/routes';
import type { Dependencies } from './dependencies';
import { registerFileRoutes } from './files/routes';
import { registerUploadRoutes } from './files/uploadRoutes';
import { ApiError } from './http/apiError';
import { createErrorHandler, throwValidationError } from './http/errorHandler';
import { registerHealthRoute } from './http/healthRoute';
import { limitJsonBody } from './http/limitJsonBody';
import { logRequests } from './http/logRequests';
import { type App, registerOpenApiRoute } from './http/openApi';
import { requireSession } from './http/session';
import { auditRequests } from './organizations/auditRequests';
import { registerOrganizationRoutes } from './organizations/routes';
import { registerPlaybackRoutes } from './playback/routes';
import { registerPurgeRoutes } from './purge/routes';
import { registerReviewOrderRoutes } from './review-orders/routes';
import { registerSearchRoutes } from './search/routes';
import { registerSubtitleRoutes } from './subtitles/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTemplateRoutes } from './templates/routes';
import { registerTranscriptionRoutes } from './transcription/routes';
import { registerTranscriptRoutes } from './transcripts/routes';

/** `shutdownSignal` ends the requests that are waiting for a change. */
export function createApp(dependencies: Dependencies, shutdownSignal: AbortSignal): App {
  const app: App = new OpenAPIHono({ defaultHook: throwValidationError });
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(logRequests(dependencies.logger), secureHeaders(), limitJsonBody());

  registerHealthRoute(app, dependencies.database);
  registerOpenApiRoute(app);
  registerPublicAuthRoutes(app, dependencies);

  // Every route below this line requires an access token.
  app.use(requireSession(dependencies.database), auditRequests(dependencies));

  registerSessionRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerOrganizationRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerUploadRoutes(app, dependencies);
  registerFileRoutes(app, dependencies);
  registerPurgeRoutes(app, dependencies);
  registerPlaybackRoutes(app, dependencies);
  registerBookmarkRoutes(app, dependencies);
  registerTranscriptionRoutes(app, dependencies);
  registerTranscriptRoutes(app, dependencies);
  registerSubtitleRoutes(app, dependencies);
  registerSearchRoutes(app, dependencies);
  registerAnalysisRoutes(app, dependencies);
  registerTemplateRoutes(app, dependencies);
  registerReviewOrderRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies, shutdownSignal);
  return app;
}
