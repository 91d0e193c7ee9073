import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { dvirRoutes, encodeAscii, MAX_PHOTO_BYTES, mediaRoutes } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { buildDvirReport, buildFileForm } from '../../dev/api/testRecords';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { saveDvir } from '../../mobile/src/lib/dvir/dvirDraft';
import { takePhoto } from '../support/phoneActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xe0];
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const uploadForm = (body, key?) => driver.send(mediaRoutes.upload, { query: { key }, body });
const downloadMedia = (account, key, headers = {}) =>
  fetch(`${server.baseUrl}/media/${key}`, { headers: { authorization: `Bearer ${account.token}`, ...headers } });
const listPartialFiles = () => readdirSync(server.mediaStore.directory).filter((name) => name.endsWith('.partial'));

function buildJpegBytes(sizeBytes) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(JPEG_HEADER);
  return bytes;
}

/** Sends the start of an upload that announces `contentLength` bytes. */
function startUpload(contentLength) {
  const upload = request(`${server.baseUrl}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${driver.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': contentLength,
    },
  });
  upload.on('error', () => {});
  upload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\nContent-Type: image/jpeg\r\n\r\n',
  );
  upload.write(buildJpegBytes(1000));
  return upload;
}

it('syncs the DVIR when its photo upload fails, and the photo follows', async () => {
  const phone = await server.startPhone(driver);
  const key = await takePhoto(phone);
  phone.handleRequest = (request) =>
    request.url.startsWith('/media') ? Promise.reject(new Error('connection reset')) : server.handleRequest(request);
  await saveDvir(
    phone.services,
    phone.account,
    { ...buildDvirReport(vehicle.id, ''), photoKeys: [key], answerByDefectId: {} },
    [],
    'M0 0L9 9',
  );
  await phone.syncNow();
  expect((await manager.send(dvirRoutes.list, { query: {} })).items).toMatchObject([{ photoKeys: [key] }]);

  phone.handleRequest = (request) => server.handleRequest(request);
  await phone.waitMinutes(1);

  expect((await downloadMedia(manager, key)).headers.get('content-type')).toBe('image/jpeg');
});

it('leaves no partial file when the connection drops during an upload', async () => {
  const upload = startUpload(100_000);
  await expect.poll(listPartialFiles).toHaveLength(1);

  upload.destroy();

  await expect.poll(listPartialFiles).toEqual([]);
});

it('answers 413 to an oversized photo before its body has arrived', async () => {
  const upload = startUpload(2 * MAX_PHOTO_BYTES);

  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

it('accepts a photo of exactly 10 MB', async () => {
  await expect(uploadForm(buildFileForm(buildJpegBytes(MAX_PHOTO_BYTES), 'image/jpeg'))).resolves.toHaveProperty('key');
});

it('applies the photo limit to a photo that is declared as a clip', async () => {
  await expect(uploadForm(buildFileForm(buildJpegBytes(MAX_PHOTO_BYTES + 1), 'video/mp4'))).rejects.toMatchObject({
    status: 413,
  });
});

it('refuses HTML that is declared as a photo', async () => {
  await expect(uploadForm(buildFileForm(encodeAscii('<html><script></script>'), 'image/jpeg'))).rejects.toMatchObject({
    code: 'unsupported_media',
  });
});

it('keeps the first file of a key', async () => {
  const { key } = await uploadForm(buildFileForm(buildJpegBytes(100), 'image/jpeg'));

  await uploadForm(buildSamplePhotoForm(), key);

  expect((await (await downloadMedia(driver, key)).arrayBuffer()).byteLength).toBe(100);
});

it('serves a byte range', async () => {
  const { key } = await uploadForm(buildSamplePhotoForm());

  const response = await downloadMedia(manager, key, { range: 'bytes=0-3' });

  expect(response.status).toBe(206);
  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...JPEG_HEADER]);
});

it("gives 404 for another company's key, even when one's own DVIR names it", async () => {
  const { key } = await uploadForm(buildSamplePhotoForm());
  const other = await server.createFleet();
  await other.driver.send(dvirRoutes.create, {
    body: buildDvirReport(other.vehicle.id, TEST_START_AT, [], { photoKeys: [key] }),
  });

  expect((await downloadMedia(other.driver, key)).status).toBe(404);
  expect((await downloadMedia(other.manager, key)).status).toBe(404);
});
