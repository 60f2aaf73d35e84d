import { z } from 'zod';

const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;
// pg reads a bytea as one hexadecimal string, and V8 limits a string to 512 MB.
const MAX_BODY_BYTES = 128 * MEBIBYTE;

const integerSchema = z.coerce.number().int();
const positiveSchema = integerSchema.positive();
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const originSchema = z
  .string()
  .refine(
    (text) => text === '*' || (URL.canParse(text) && new URL(text).origin === text),
    'Expected * or origins such as https://example.com, without a path',
  );

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string('Required')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// or postgresql:// URL'),
});

const configSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: positiveSchema.default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string('Required')
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'Expected "user@example.com" or "Name <user@example.com>"',
    ),
  OPERATOR_EMAIL: z.email().optional(),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  TRUST_PROXY: z
    .union(
      [integerSchema.nonnegative(), listSchema.pipe(z.array(proxyAddressSchema))],
      'Expected a hop count or a comma-separated list of addresses and subnets',
    )
    .default(0),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SHUTDOWN_TIMEOUT_MS: positiveSchema.max(600_000).default(20_000),
  TOKEN_LIFETIME_DAYS: positiveSchema.max(3650).default(90),
  MAX_SNAPSHOT_BYTES: positiveSchema.max(MAX_BODY_BYTES).default(8 * MEBIBYTE),
  MAX_BLOB_BYTES: positiveSchema.max(MAX_BODY_BYTES).default(4 * MEBIBYTE),
  MAX_USER_BYTES: positiveSchema.default(20 * GIBIBYTE),
  RETAINED_SNAPSHOT_COUNT: positiveSchema.default(10),
  RETAINED_MONTH_COUNT: integerSchema.nonnegative().default(12),
  UNREFERENCED_BLOB_DAYS: positiveSchema.max(3650).default(7),
  DAILY_CODE_REQUESTS_PER_EMAIL: positiveSchema.default(10),
  DAILY_CODE_REQUESTS_PER_IP: positiveSchema.default(100),
  DAILY_CODE_FAILURES_PER_EMAIL: positiveSchema.default(20),
  DAILY_CODE_FAILURES_PER_IP: positiveSchema.default(100),
  DAILY_FEATURE_REQUESTS_PER_IP: positiveSchema.default(10),
});

export type Config = z.infer<typeof configSchema>;

/** The error names each invalid variable but not its value, which may hold a password. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
