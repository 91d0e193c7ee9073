import { SECOND_MS } from '@dutyline/core';
import { createTransport, type SendMailOptions } from 'nodemailer';

const SMTP_TIMEOUT_MS = 30 * SECOND_MS;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Mailer {
  from: string;

  /** Resolves when the SMTP server has accepted the message. */
  sendMail(message: SendMailOptions): Promise<unknown>;
  /** Connects and authenticates without sending a message. */
  verifyConnection(): Promise<unknown>;
}

/** TLS is required, except to a relay on the same host. */
export function createSmtpMailer(smtpUrl: string, from: string, timeoutMs: number = SMTP_TIMEOUT_MS): Mailer {
  const url = new URL(smtpUrl);
  url.searchParams.set('requireTLS', String(!LOOPBACK_HOSTS.includes(url.hostname)));
  url.searchParams.set('connectionTimeout', String(timeoutMs));
  url.searchParams.set('socketTimeout', String(timeoutMs));
  const transport = createTransport(url.href, { from });
  return { from, sendMail: (message) => transport.sendMail(message), verifyConnection: () => transport.verify() };
}
