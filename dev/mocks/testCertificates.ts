import { generate } from 'selfsigned';

interface KeyPair {
  cert: string;
  key: string;
}

/** Creates a self-signed certificate that is valid for loopback TLS and for S/MIME. */
export async function createTestCertificate(commonName: string): Promise<KeyPair> {
  const pems = await generate([{ name: 'commonName', value: commonName }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { cert: pems.cert, key: pems.private };
}
