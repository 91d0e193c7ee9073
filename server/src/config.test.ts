import { expect, it } from 'vitest';
import { parseConfig } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dutyline@localhost/dutyline',
  JWT_SECRET: '5f1c0b7e9a2d48c6b3e7f0a19d5c8e24',
  MEDIA_DIRECTORY: '/srv/media',
  TLS_PROXY_ADDRESSES: '10.0.0.0/8',
};

it.each([
  ['DATABASE_URL', { DATABASE_URL: '' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/dutyline' }],
  ['JWT_SECRET', { JWT_SECRET: 'secret' }],
  ['JWT_SECRET', { JWT_SECRET: 'a'.repeat(64) }],
  ['PORT', { PORT: 'https' }],
  ['TLS_CERTIFICATE_FILE', { TLS_PROXY_ADDRESSES: '' }],
  ['TLS_KEY_FILE', { TLS_KEY_FILE: '/missing/key.pem' }],
  ['TLS_PROXY_ADDRESSES', { TLS_PROXY_ADDRESSES: 'true' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://localhost' }],
  ['PUSH_RELAY_URL', { PUSH_RELAY_URL: 'http://localhost/push' }],
  ['SUPPORT_PHONE_NUMBERS', { SUPPORT_PHONE_NUMBERS: 'de=+1 312 555 0100' }],
  ['FMCSA_SERVICE_URL', { ELD_REGISTRATION_ID: 'ZZ99' }],
])('names %s for %j', (variable, changes) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, ...changes })).toThrow(`${variable}: `);
});

it('has no regulator by default', () => {
  expect(parseConfig(VALID_ENVIRONMENT).regulator).toBeUndefined();
});

it('reads one support number per language', () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, SUPPORT_PHONE_NUMBERS: 'en=+1 312 555 0100, pa = 312-555-0103' });

  expect(config.SUPPORT_PHONE_NUMBERS).toEqual({ en: '+1 312 555 0100', pa: '312-555-0103' });
});
