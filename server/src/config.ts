import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { appVersionSchema, isDefined, LANGUAGES } from '@dutyline/core';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** A path whose value is the text of a PEM file that `parsePem` accepts. */
function buildPemFileSchema(description: string, parsePem: (text: string) => unknown): z.ZodType<string, string> {
  return z.string().transform((filePath, context) => {
    try {
      const text = readFileSync(filePath, 'utf8');
      parsePem(text);
      return text;
    } catch (error) {
      context.addIssue(
        `must be the path of a readable ${description} in PEM format, received "${filePath}" (${String(error)})`,
      );
      return z.NEVER;
    }
  });
}

const certificateFileSchema = buildPemFileSchema('certificate', (text) => new X509Certificate(text));
const keyFileSchema = buildPemFileSchema('private key', createPrivateKey);

/** Set all of these or none. The addresses have no default, so that no test can reach FMCSA. */
const regulatorSchema = z.object({
  ELD_REGISTRATION_ID: z.string().regex(/^[A-Z0-9]{4}$/, 'must be 4 capital letters or digits'),
  ELD_IDENTIFIER: z.string().regex(/^[A-Z0-9]{6}$/, 'must be 6 capital letters or digits'),
  ELD_PROVIDER_NAME: z.string().min(4).max(120),
  ELD_CERTIFICATE_FILE: certificateFileSchema,
  ELD_KEY_FILE: keyFileSchema,
  FMCSA_SERVICE_URL: httpsUrlSchema,
  FMCSA_EMAIL: z.email(),
  FMCSA_CERTIFICATE_FILE: certificateFileSchema,
  FMCSA_TEST_MODE: z.stringbool(),
});

const PHONE_NUMBERS_MESSAGE = `must look like "en=+1 555 0100,es=+1 555 0101", with languages from ${LANGUAGES.join(', ')}`;
const phoneNumbersSchema = z
  .string()
  .transform((text) => Object.fromEntries(text.split(',').map((pair) => pair.split('=').map((part) => part.trim()))))
  .pipe(
    z.partialRecord(
      z.enum(LANGUAGES),
      z.string(PHONE_NUMBERS_MESSAGE).regex(/^\+?[\d ()-]{7,20}$/),
      PHONE_NUMBERS_MESSAGE,
    ),
  );

const proxyAddressesSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list the IP addresses or CIDR ranges of the proxies'),
    ),
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    JWT_SECRET: z
      .string()
      .refine(
        (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
        `must be at least ${MIN_SECRET_LENGTH} random characters, for example from "openssl rand -hex 32"`,
      ),
    MEDIA_DIRECTORY: z.string(),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(8443),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    OPEN_REGISTRATION: z.stringbool().default(false),
    TLS_CERTIFICATE_FILE: certificateFileSchema.optional(),
    TLS_KEY_FILE: keyFileSchema.optional(),
    TLS_PROXY_ADDRESSES: proxyAddressesSchema.optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
    MAIL_FROM: z.email().optional(),
    MIN_APP_VERSION: appVersionSchema.optional(),
    PUSH_RELAY_URL: httpsUrlSchema.optional(),
    SUPPORT_EMAIL: z.email().optional(),
    SUPPORT_PHONE_NUMBERS: phoneNumbersSchema.default({}),
  })
  .refine((config) => (config.TLS_CERTIFICATE_FILE && config.TLS_KEY_FILE) || config.TLS_PROXY_ADDRESSES, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'must be set together with TLS_KEY_FILE, unless TLS_PROXY_ADDRESSES is set',
  })
  .refine((config) => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  });

/** The value of each `_FILE` variable is the file's text. */
export type Config = z.infer<typeof environmentSchema> & { regulator?: z.infer<typeof regulatorSchema> };

function describeMissingValue({ input }: { input?: unknown }): string | undefined {
  return input === undefined ? 'must be set' : undefined;
}

/** Validates `environment`, or throws an error with one line per invalid variable. An empty variable is unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const hasRegulator = Object.keys(regulatorSchema.shape).some((name) => name in variables);
  const base = environmentSchema.safeParse(variables, { error: describeMissingValue });
  const regulator = regulatorSchema
    .optional()
    .safeParse(hasRegulator ? variables : undefined, { error: describeMissingValue });
  if (base.success && regulator.success) return { ...base.data, regulator: regulator.data };
  const issues = [base.error, regulator.error].filter(isDefined).flatMap((error) => error.issues);
  throw new Error(issues.map(({ path: [name], message }) => `${String(name)}: ${message}`).join('\n'));
}
