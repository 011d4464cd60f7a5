import { z } from 'zod';
import { phoneSchema } from './http/field-schemas.ts';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const databaseSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

const environmentSchema = databaseSchema.extend({
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(65_535)),
  HOST: z.string().optional(),
  PUBLIC_URL: baseUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PAYMENT_GATEWAY_URL: baseUrlSchema,
  PAYMENT_GATEWAY_SECRET: z.string().min(1),
  ENCRYPTION_KEY: z
    .base64()
    .transform((key) => Buffer.from(key, 'base64'))
    .refine((key) => key.length === 32, 'must be 32 bytes in base64'),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_RFC: z.string().regex(/^[A-ZÑ&]{3,4}\d{6}[A-Z\d]{3}$/),
  SUPPORT_PHONE: phoneSchema,
  // Express reads a number as a hop count and a string as a list of addresses.
  TRUST_PROXY: z
    .union([z.string().regex(/^\d+$/).transform(Number), z.stringbool(), z.string()])
    .default(false),
  LOG_LEVEL: z.enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function readConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
