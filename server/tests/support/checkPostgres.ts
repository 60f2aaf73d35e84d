import { queryServer } from '../../scripts/localDatabase.js';

/** Ends the run with one message, instead of one failure a test, when PostgreSQL is unreachable. */
export async function setup(): Promise<void> {
  try {
    await queryServer('select 1');
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
