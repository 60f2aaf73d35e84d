import bundle from './migrations/migrations';

/** The SQL of every migration in order, inlined at build time. */
export const MIGRATIONS: readonly string[] = Object.values<string>(bundle.migrations);
