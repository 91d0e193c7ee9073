import { transferRoutes } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestCertificate } from '../../dev/mocks/testCertificates';
import { pingWebService, submitByWebService } from '../../server/src/infrastructure/regulator/soapClient';
import { uploadStatuses } from '../support/officeRecords';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let file;

beforeEach(async () => {
  const { manager, driver, vehicle } = await server.createFleet();
  await uploadStatuses(driver, vehicle, [[-60, 'ON']]);
  file = await manager.send(transferRoutes.getOutputFile, { params: driver.user, query: { format: 'json' } });
  server.regulator.status = 'Valid';
});

const submitFile = (changes = {}) =>
  submitByWebService(server.dependencies.regulator, { ...file, comment: '', ...changes });

it('has a valid file accepted', async () => {
  expect(await submitFile()).toMatchObject({ state: 'sent' });
});

it('reports the cause when a line has a wrong check value', async () => {
  const result = await submitFile({ text: file.text.replace('Rivera', 'Rivero') });

  expect(result).toMatchObject({ state: 'failed', response: expect.stringContaining('line 2') });
});

it('reports the cause when the file name is invalid', async () => {
  const result = await submitFile({ fileName: 'logs.csv' });

  expect(result).toMatchObject({ state: 'failed', response: expect.stringContaining('fileName') });
});

it('rejects when the client certificate is refused', async () => {
  const { cert, key } = await createTestCertificate('Another provider');

  await expect(
    pingWebService({ ...server.dependencies.regulator, certificate: cert, privateKey: key }),
  ).rejects.toThrow();
});

it('rejects HTTP 503, so that the transfer is retried', async () => {
  server.regulator.status = 'Unavailable';

  await expect(submitFile()).rejects.toThrow('status 503');
});

it('rejects after the timeout when the service hangs', async () => {
  server.regulator.status = 'Hanging';
  const shortTimeout = AbortSignal.timeout(200);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);

  await expect(submitFile()).rejects.toMatchObject({ name: 'AbortError' });
});
