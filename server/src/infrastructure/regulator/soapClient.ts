import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';
import { SECOND_MS } from '@dutyline/core';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { buildFailure, type Regulator, type Submission, type SubmissionResult } from './regulator';

const SERVICE_NAMESPACE = 'http://www.fmcsa.dot.gov/schemas/FMCSA.ELD.Infrastructure';
const TIMEOUT_MS = 20 * SECOND_MS;

const builder = new XMLBuilder({ ignoreAttributes: false });
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === 'ValidationError',
});

const submitResultSchema = z.object({
  Status: z.string(),
  SubmissionId: z.string(),
  Errors: z
    .object({ ValidationError: z.array(z.object({ ErrorType: z.string(), Message: z.string(), Detail: z.string() })) })
    .catch({ ValidationError: [] }),
});
const ACCEPTED_STATUSES = ['Valid', 'Information', 'Warning'];

/** Calls one SOAP 1.2 operation. The properties of `data` must be in the order of the WSDL. */
async function callOperation(regulator: Regulator, operation: 'Submit' | 'Ping', data: object): Promise<unknown> {
  const { registration, serviceUrl, certificate: cert, privateKey: key, serviceAuthority: ca } = regulator;
  const action = `${SERVICE_NAMESPACE}/IELDSubmissionService/${operation}`;
  const envelope: string = builder.build({
    'env:Envelope': {
      '@_xmlns:env': 'http://www.w3.org/2003/05/soap-envelope',
      '@_xmlns:wsa': 'http://www.w3.org/2005/08/addressing',
      'env:Header': {
        'wsa:Action': { '@_env:mustUnderstand': '1', '#text': action },
        'wsa:MessageID': `urn:uuid:${crypto.randomUUID()}`,
        'wsa:ReplyTo': { 'wsa:Address': 'http://www.w3.org/2005/08/addressing/anonymous' },
        'wsa:To': { '@_env:mustUnderstand': '1', '#text': serviceUrl },
      },
      'env:Body': {
        [operation]: {
          '@_xmlns': SERVICE_NAMESPACE,
          data: { ELDIdentifier: registration.identifier, ELDRegistrationId: registration.registrationId, ...data },
        },
      },
    },
  });

  const httpRequest = request(serviceUrl, {
    method: 'POST',
    cert,
    key,
    ca,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: { 'content-type': `application/soap+xml; charset=utf-8; action="${action}"` },
  });
  // An XML parser would turn a literal CR, the file's line terminator, into LF.
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    httpRequest.on('response', resolve).on('error', reject).end(envelope.replaceAll('\r', '&#13;')),
  );
  const body = parser.parse(await text(response)).Envelope?.Body;
  const result: unknown = body?.[`${operation}Response`]?.[`${operation}Result`];
  if (!result) throw new Error(`${operation} returned status ${response.statusCode} without a result`);
  return result;
}

export async function submitByWebService(regulator: Regulator, submission: Submission): Promise<SubmissionResult> {
  const { Status, SubmissionId, Errors } = submitResultSchema.parse(
    await callOperation(regulator, 'Submit', {
      OutputFileBody: submission.text,
      OutputFileComment: submission.comment,
      OutputFilename: submission.fileName,
      Test: regulator.isTest,
      Version: 'V1',
    }),
  );
  const response = [
    `FMCSA status: ${Status}`,
    ...Errors.ValidationError.map(({ ErrorType, Message, Detail }) => `${ErrorType}: ${Message}. ${Detail}`.trim()),
  ].join('\n');
  return ACCEPTED_STATUSES.includes(Status)
    ? { state: 'sent', response, submissionId: SubmissionId }
    : buildFailure(response, SubmissionId);
}

/** Rejects unless the service answers that it works. */
export async function pingWebService(regulator: Regulator): Promise<void> {
  const { Status } = z.object({ Status: z.string() }).parse(await callOperation(regulator, 'Ping', {}));
  if (Status !== 'Success') throw new Error(`Ping must return Status "Success", received "${Status}"`);
}
