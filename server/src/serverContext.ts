import type { Logger } from 'pino';

import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mailer.js';
import type { RateLimits } from './rateLimits.js';

export interface ServerContext {
  config: Config;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rateLimits: RateLimits;
}
