import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';

import { authRoutes } from './auth/authSchemas.js';
import { blobRoutes } from './blobs/blobSchemas.js';
import { featureRequestRoutes } from './featureRequests/featureRequestSchemas.js';
import { healthRoutes } from './health/healthSchemas.js';
import { BEARER_SCHEME_NAME } from './http/routeDescription.js';
import { snapshotRoutes } from './snapshots/snapshotSchemas.js';

const ROUTES = [
  ...authRoutes,
  ...snapshotRoutes,
  ...blobRoutes,
  ...featureRequestRoutes,
  ...healthRoutes,
];

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', BEARER_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of ROUTES) registry.registerPath(route);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Najimi backup API', version: '1.0.0' },
  });
}
