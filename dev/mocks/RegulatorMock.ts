import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { areArraysEqual } from '@dutyline/core';
import type { Regulator } from '@dutyline/server/src/infrastructure/regulator/regulator';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { listFileProblems } from './listFileProblems';
import { createTestCertificate } from './testCertificates';

const SERVICE_NAMESPACE = 'http://www.fmcsa.dot.gov/schemas/FMCSA.ELD.Infrastructure';
/** The sequences of FMCSA's WSDL. */
const ELEMENT_ORDER: Record<string, string[]> = {
  Submit: [
    'ELDIdentifier',
    'ELDRegistrationId',
    'OutputFileBody',
    'OutputFileComment',
    'OutputFilename',
    'Test',
    'Version',
  ],
  Ping: ['ELDIdentifier', 'ELDRegistrationId'],
};

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, trimValues: false, htmlEntities: true });

/** FMCSA's web service on loopback. It requires the client certificate, and validates each file. */
export class RegulatorMock {
  readonly submissions: Record<string, string>[] = [];
  /** `Error` refuses even a valid file, `Unavailable` answers with HTTP 503, and `Hanging` never answers. */
  status: 'Valid' | 'Error' | 'Unavailable' | 'Hanging' = 'Valid';
  /** The key that decrypts the e-mails. */
  privateKey = '';
  private server: Server | undefined;

  async start(): Promise<Regulator> {
    const [provider, service] = await Promise.all([
      createTestCertificate('Example ELD provider'),
      createTestCertificate('Example regulator'),
    ]);
    this.privateKey = service.key;
    this.server = createServer({ ...service, ca: provider.cert, requestCert: true }, (request, response) => {
      this.handleRequest(request, response).catch((error: Error) => response.destroy(error));
    }).listen(0, '127.0.0.1');
    await once(this.server, 'listening');

    return {
      registration: { registrationId: 'ZZ99', identifier: 'EXMP01', providerName: 'Example Provider' },
      certificate: provider.cert,
      privateKey: provider.key,
      serviceUrl: `https://127.0.0.1:${(this.server.address() as AddressInfo).port}/ELDSubmissionService.svc`,
      serviceAuthority: service.cert,
      emailAddress: 'regulator@example.com',
      emailCertificate: service.cert,
      isTest: true,
    };
  }

  stop(): void {
    this.server?.close();
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (this.status === 'Hanging') return;
    const [status, body] = this.handleCall(request.headers['content-type'] ?? '', await text(request));
    response.writeHead(status, { 'content-type': 'application/soap+xml' }).end(body);
  }

  private receiveSubmission(data: Record<string, string>): object {
    this.submissions.push(data);
    const { OutputFilename = '', OutputFileBody = '' } = data;
    const problems = this.status === 'Error' ? ['Invalid Date'] : listFileProblems(OutputFilename, OutputFileBody);
    const errors = problems.map((problem) => ({ Detail: '', ErrorType: 'Error', Message: problem }));
    const messages = errors.length > 0 ? errors : [{ Detail: '', ErrorType: 'Information', Message: 'File Received' }];
    return {
      ErrorCount: messages.length,
      Errors: { ValidationError: messages },
      Status: errors.length > 0 ? 'Error' : 'Valid',
      SubmissionId: crypto.randomUUID(),
    };
  }

  private handleCall(contentType: string, xml: string): [status: number, body: string] {
    if (this.status === 'Unavailable') return [503, ''];
    const operation = /^application\/soap\+xml;.*\/IELDSubmissionService\/(\w+)"$/.exec(contentType)?.[1] ?? '';
    const data = parser.parse(xml).Envelope?.Body?.[operation]?.data ?? {};
    if (
      !areArraysEqual(Object.keys(data), ELEMENT_ORDER[operation] ?? []) ||
      !xml.includes(`<${operation} xmlns="${SERVICE_NAMESPACE}">`)
    )
      return [400, ''];

    const result = operation === 'Ping' ? { Status: 'Success' } : this.receiveSubmission(data);
    const body = new XMLBuilder().build({ [`${operation}Response`]: { [`${operation}Result`]: result } });
    return [
      200,
      `<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"><s:Body xmlns="${SERVICE_NAMESPACE}">${body}</s:Body></s:Envelope>`,
    ];
  }
}
