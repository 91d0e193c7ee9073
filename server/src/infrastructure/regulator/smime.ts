import { createPrivateKey, X509Certificate } from 'node:crypto';
import { formatFileDate } from '@dutyline/core';
import { OctetString } from 'asn1js';
import MailComposer from 'nodemailer/lib/mail-composer';
import {
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  EnvelopedData,
  IssuerAndSerialNumber,
  SignedData,
  SignerInfo,
} from 'pkijs';
import type { Mailer } from '../mail/mailer';
import type { Regulator, Submission, SubmissionResult } from './regulator';

// RFC 4056: the message is signed with RSASSA-PSS.
const SIGNATURE_ALGORITHM = { name: 'RSA-PSS', hash: 'SHA-256' };
const CONTENT_CIPHER = { name: 'AES-CBC', length: 256 };

function parseCertificate(pem: string): Certificate {
  return Certificate.fromBER(new Uint8Array(new X509Certificate(pem).raw));
}

function buildMimeEntity(smimeType: string, fileName: string, content: ContentInfo): string {
  return [
    `Content-Type: application/pkcs7-mime; smime-type=${smimeType}; name=${fileName}`,
    'Content-Transfer-Encoding: base64',
    `Content-Disposition: attachment; filename=${fileName}`,
    '',
    Buffer.from(content.toSchema().toBER())
      .toString('base64')
      .replace(/.{1,76}/g, '$&\r\n'),
  ].join('\r\n');
}

async function encryptEntity(entity: Buffer, fileName: string, recipientCertificate: string): Promise<string> {
  const envelope = new EnvelopedData();
  envelope.addRecipientByCertificate(parseCertificate(recipientCertificate), { oaepHashAlgorithm: 'SHA-256' });
  await envelope.encrypt(CONTENT_CIPHER, new Uint8Array(entity).buffer);
  return buildMimeEntity(
    'enveloped-data',
    fileName,
    new ContentInfo({ contentType: ContentInfo.ENVELOPED_DATA, content: envelope.toSchema() }),
  );
}

async function signEntity(entity: string, regulator: Regulator): Promise<string> {
  const certificate = parseCertificate(regulator.certificate);
  const signedData = new SignedData({
    version: 1,
    encapContentInfo: new EncapsulatedContentInfo({
      eContentType: ContentInfo.DATA,
      eContent: new OctetString({ valueHex: new TextEncoder().encode(entity) }),
    }),
    signerInfos: [
      new SignerInfo({
        version: 1,
        sid: new IssuerAndSerialNumber({ issuer: certificate.issuer, serialNumber: certificate.serialNumber }),
      }),
    ],
    certificates: [certificate],
  });
  const keyBytes = new Uint8Array(createPrivateKey(regulator.privateKey).export({ type: 'pkcs8', format: 'der' }));
  await signedData.sign(
    await crypto.subtle.importKey('pkcs8', keyBytes, SIGNATURE_ALGORITHM, false, ['sign']),
    0,
    SIGNATURE_ALGORITHM.hash,
  );
  return buildMimeEntity(
    'signed-data',
    'smime.p7m',
    new ContentInfo({ contentType: ContentInfo.SIGNED_DATA, content: signedData.toSchema(true) }),
  );
}

/** 49 CFR 395 Appendix A 4.10.1.2. The file is encrypted to FMCSA as the `.aes` attachment, which is then signed. */
export async function submitByEmail(
  regulator: Regulator,
  mailer: Mailer,
  { fileName, text, comment }: Submission,
): Promise<SubmissionResult> {
  const { registration, emailAddress: to, emailCertificate, isTest } = regulator;
  const content = await new MailComposer({
    text: `${comment}\r\n`,
    attachments: [{ filename: fileName, content: Buffer.from(text), contentType: 'application/octet-stream' }],
  })
    .compile()
    .build();
  const messageId = crypto.randomUUID();
  const encryptedFileName = `${fileName}.${formatFileDate(new Date().toISOString())}.${messageId}.aes`;
  const headers = [
    `From: ${mailer.from}`,
    `To: ${to}`,
    `Subject: ${isTest ? 'TEST: ' : ''}ELD records from ${registration.registrationId}:${registration.identifier}`,
    `Date: ${new Date().toUTCString()}`,
    `Message-ID: <${messageId}.${mailer.from}>`,
    'MIME-Version: 1.0',
  ];
  await mailer.sendMail({
    envelope: { from: mailer.from, to },
    raw: [
      ...headers,
      await signEntity(await encryptEntity(content, encryptedFileName, emailCertificate), regulator),
    ].join('\r\n'),
  });
  return { state: 'sent', submissionId: null, response: 'The mail server accepted the e-mail for delivery to FMCSA.' };
}
