import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENVIRONMENT_FILE = '.env';
const MAX_SESSION_LIFETIME_DAYS = 3650;

const positiveIntegerSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SESSION_LIFETIME_DAYS: positiveIntegerSchema.max(MAX_SESSION_LIFETIME_DAYS).default(90),
  // A first backup of 1,000 strings takes up to 2,000 requests, contributions included.
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(5000),
  SIGN_INS_PER_MINUTE: positiveIntegerSchema.default(60),
});

export const productionConfigSchema = serverConfigSchema.extend({
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((text) => text.split(',').map((clientId) => clientId.trim()))
    .pipe(z.array(z.string().endsWith('.apps.googleusercontent.com'))),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Returns the process environment, completed from `.env` in the working directory. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  return process.env;
}

/** Treats an empty variable as unset. The error names variables but not their secret values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
