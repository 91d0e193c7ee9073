import type { Config } from './config';
import { ClockMonitor } from './infrastructure/clock/ClockMonitor';
import { connectDatabase } from './infrastructure/database/connection';
import type { ServerDependencies } from './infrastructure/dependencies/ServerDependencies';
import { createLogger } from './infrastructure/logging/logger';
import { createSmtpMailer } from './infrastructure/mail/mailer';
import { MediaStore } from './infrastructure/media-store/MediaStore';
import { createHttpPushRelay } from './infrastructure/push-relay/pushRelay';
import type { Regulator } from './infrastructure/regulator/regulator';

export function buildRegulator({ regulator }: Config): Regulator | undefined {
  return (
    regulator && {
      registration: {
        registrationId: regulator.ELD_REGISTRATION_ID,
        identifier: regulator.ELD_IDENTIFIER,
        providerName: regulator.ELD_PROVIDER_NAME,
      },
      certificate: regulator.ELD_CERTIFICATE_FILE,
      privateKey: regulator.ELD_KEY_FILE,
      serviceUrl: regulator.FMCSA_SERVICE_URL,
      emailAddress: regulator.FMCSA_EMAIL,
      emailCertificate: regulator.FMCSA_CERTIFICATE_FILE,
      isTest: regulator.FMCSA_TEST_MODE,
    }
  );
}

export function createDependencies(config: Config): ServerDependencies {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, PUSH_RELAY_URL } = config;
  const logger = createLogger('info');
  const database = connectDatabase(DATABASE_URL, logger);
  return {
    logger,
    minAppVersion: config.MIN_APP_VERSION,
    isRegistrationOpen: config.OPEN_REGISTRATION,
    database,
    databaseUrl: DATABASE_URL,
    clock: Date,
    clockMonitor: new ClockMonitor(database, Date, logger),
    jwtSecret: config.JWT_SECRET,
    mediaStore: new MediaStore(config.MEDIA_DIRECTORY),
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    pushRelay: PUSH_RELAY_URL ? createHttpPushRelay(PUSH_RELAY_URL, logger) : undefined,
    support: { emailAddress: config.SUPPORT_EMAIL, phoneNumbers: config.SUPPORT_PHONE_NUMBERS },
    regulator: buildRegulator(config),
  };
}
