import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    JWT_SECRET: z
      .string('must be set')
      .refine(
        (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
        `must be at least ${MIN_SECRET_LENGTH} random characters, for example from "openssl rand -hex 32"`,
      ),
    MEDIA_DIRECTORY: z.string('must be set').min(1, 'must be set'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    /** Comma-separated addresses or CIDR ranges of the proxies that terminate TLS. */
    TLS_PROXY_ADDRESSES: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.email().optional(),
    PUSH_RELAY_URL: httpsUrlSchema.optional(),
  })
  .refine((config) => (config.TLS_CERTIFICATE_FILE && config.TLS_KEY_FILE) || config.TLS_PROXY_ADDRESSES, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'must be set together with TLS_KEY_FILE, unless TLS_PROXY_ADDRESSES is set',
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  });

export type Config = z.infer<typeof environmentSchema>;

/** Validates `environment`, or throws an error with one line per invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
