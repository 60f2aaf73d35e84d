import { Router } from 'express';

import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import type { Health } from './healthSchemas.js';

export function createHealthRouter({ database }: ServerContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    try {
      await database.execute('select 1');
    } catch (cause) {
      const message = 'The database does not answer';
      throw new ApiError({ code: 'database_unavailable', message }, { cause });
    }
    response.json({ status: 'ok' } satisfies Health);
  });

  return router;
}
