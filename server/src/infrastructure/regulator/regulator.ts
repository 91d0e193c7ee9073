import type { EldRegistration, OutputFile, Transfer } from '@dutyline/core';

/** The operator's FMCSA registration and credentials. Certificates and keys are PEM text. */
export interface Regulator {
  registration: EldRegistration;
  certificate: string;
  privateKey: string;
  serviceUrl: string;
  /** The authority that signed the service's TLS certificate, when the system does not trust it. */
  serviceAuthority?: string;
  emailAddress: string;
  /** FMCSA's certificate, to which e-mails are encrypted. */
  emailCertificate: string;
  /** FMCSA validates a test submission but does not forward it to officers. */
  isTest: boolean;
}

export interface Submission extends OutputFile {
  comment: string;
}

/** A final result. A transient failure is an exception instead. */
export type SubmissionResult = Pick<Transfer, 'state' | 'response' | 'submissionId'>;

export function buildFailure(reason: string, submissionId: string | null = null): SubmissionResult {
  return { state: 'failed', submissionId, response: `${reason}\nShow the officer your logs on this screen.` };
}
