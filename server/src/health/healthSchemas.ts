import { z } from 'zod';

import { describeJson, describePublicRoute } from '../http/routeDescription.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;

export const healthRoutes = [
  describePublicRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the instance can query its database',
      responses: { 200: describeJson('The instance is ready.', healthSchema) },
    },
    ['database_unavailable'],
  ),
];
