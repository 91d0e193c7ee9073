import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

interface ReceivedMail {
  to: string[];
  replyTo: string | undefined;
  subject: string | undefined;
  text: string | undefined;
  raw: Buffer;
}

/** An SMTP server on loopback that keeps what it receives. */
export class SmtpMock {
  readonly messages: ReceivedMail[] = [];
  private readonly smtpServer: SMTPServer;

  constructor(
    private readonly onMail?: (mail: ReceivedMail) => void,
    options: SMTPServerOptions = {},
  ) {
    this.smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, { envelope }, acknowledge) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        this.receiveMail(stream, recipients).then(() => acknowledge(), acknowledge);
      },
      ...options,
    });
  }

  /** Returns the value for SMTP_URL. */
  async start(host = '127.0.0.1'): Promise<string> {
    const server = this.smtpServer.listen(0, host);
    await once(server, 'listening');
    return `smtp://${host}:${(server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.smtpServer.close();
  }

  private async receiveMail(stream: Readable, to: string[]): Promise<void> {
    const raw = await buffer(stream);
    const { subject, text, replyTo } = await simpleParser(raw);
    const mail = { to, replyTo: replyTo?.text, subject, text, raw };
    this.messages.push(mail);
    this.onMail?.(mail);
  }
}
