import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAuthRouter } from './auth/authRouter.js';
import { createBlobRouter } from './blobs/blobRouter.js';
import { createFeatureRequestRouter } from './featureRequests/featureRequestRouter.js';
import { createHealthRouter } from './health/healthRouter.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { ServerContext } from './serverContext.js';
import { createSnapshotRouter } from './snapshots/snapshotRouter.js';

export function createApp(context: ServerContext): Express {
  const { CORS_ORIGINS, TRUST_PROXY } = context.config;
  const app = express();
  app.set('trust proxy', TRUST_PROXY);
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  if (CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS }));
  }
  // Responses hold tokens and customer data, which no proxy or phone may keep in a cache.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createBlobRouter(context));
  app.use(createSnapshotRouter(context));
  app.use(createAuthRouter(context));
  app.use(createFeatureRequestRouter(context));
  app.use(createHealthRouter(context));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
