import { expect, it, onTestFinished } from 'vitest';
import { SmtpMock } from '../../dev/mocks/SmtpMock';
import { createTestCertificate } from '../../dev/mocks/testCertificates';
import { createSmtpMailer } from '../../server/src/infrastructure/mail/mailer';

const MAIL = { to: 'dana@example.com', subject: 'Reset code', text: '1234' };
const PASSWORD = 'p@ss/word';
const keyPair = await createTestCertificate('Example mail server');

/** Starts a server that accepts a sign-in only after STARTTLS, and returns a mailer for it. */
async function startSmtp({ serverOptions = {}, host = '127.0.0.1', password = PASSWORD, timeoutMs = undefined } = {}) {
  const smtp = new SmtpMock(undefined, {
    ...keyPair,
    disabledCommands: [],
    onAuth: (credentials, _session, answer) =>
      credentials.password === PASSWORD ? answer(null, { user: credentials.username }) : answer(new Error('Denied')),
    ...serverOptions,
  });
  const url = new URL(await smtp.start(host));
  onTestFinished(() => smtp.stop());
  url.username = 'dutyline';
  url.password = password;
  url.searchParams.set('tls.ca', keyPair.cert);
  return { smtp, mailer: createSmtpMailer(url.href, 'eld@example.com', timeoutMs) };
}

it('delivers after STARTTLS and authentication', async () => {
  const { smtp, mailer } = await startSmtp();

  await mailer.sendMail(MAIL);

  expect(smtp.messages).toMatchObject([{ to: [MAIL.to], subject: MAIL.subject }]);
});

it('rejects when the password is refused', async () => {
  const { mailer } = await startSmtp({ password: 'wrong' });

  await expect(mailer.verifyConnection()).rejects.toMatchObject({ code: 'EAUTH' });
});

// Only Linux routes 127.0.0.2 to the loopback interface by default.
it.runIf(process.platform === 'linux')('rejects another host that offers no STARTTLS', async () => {
  const { mailer } = await startSmtp({ host: '127.0.0.2', serverOptions: { disabledCommands: ['STARTTLS'] } });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
});

it.each([550, 451])('rejects when the server answers the recipient with %i', async (responseCode) => {
  const onRcptTo = (_address, _session, answer) => answer({ message: 'Not accepted', responseCode });
  const { mailer } = await startSmtp({ serverOptions: { onRcptTo } });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ responseCode });
});

it('rejects after the timeout when the server hangs', async () => {
  const { mailer } = await startSmtp({ serverOptions: { onRcptTo: () => {} }, timeoutMs: 500 });

  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
