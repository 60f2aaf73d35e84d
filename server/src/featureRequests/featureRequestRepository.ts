import type { Database } from '../db/database.js';
import { featureRequests } from '../db/schema.js';
import type { FeatureRequest } from './featureRequestSchemas.js';

export async function insertFeatureRequest(
  database: Database,
  { message, contact }: FeatureRequest,
): Promise<void> {
  await database.insert(featureRequests).values({ message, contact: contact || null });
}
