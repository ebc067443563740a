import { z } from 'zod';

const MINIMUM_SECRET_LENGTH = 32;

function createUrlSchema(protocols: string[]): z.ZodString {
  const message = `must be a URL that starts with ${protocols.join(' or ')}`;
  return z
    .string('is required')
    .refine((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol), message);
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: createUrlSchema(['https:', 'http:']),
  AUTH_SECRET: z
    .string('is required')
    .min(MINIMUM_SECRET_LENGTH, `must have at least ${MINIMUM_SECRET_LENGTH} characters`),
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
  MAIL_FROM: z
    .string('is required')
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an address, such as "Study <study@example.org>"'),
  FILE_STORE_URL: createUrlSchema(['file:', 's3:']).regex(
    /^(file:\/\/\/|s3:\/\/[^:/@]+:[^/@]+@[^/?]+)/,
    'must be file:///directory or s3://accessKeyId:secretAccessKey@bucket',
  ),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const configSchema = environmentSchema.transform((environment) => ({
  databaseUrl: environment.DATABASE_URL,
  databasePoolSize: environment.DATABASE_POOL_SIZE,
  host: environment.HOST,
  port: environment.PORT,
  publicUrl: environment.PUBLIC_URL.replace(/\/$/, ''),
  authSecret: environment.AUTH_SECRET,
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  fileStoreUrl: environment.FILE_STORE_URL,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  logLevel: environment.LOG_LEVEL,
}));

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every invalid variable. Values are left out, since several hold credentials. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}
