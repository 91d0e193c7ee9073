import { documentRoutes, mediaRoutes } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { buildDocument } from '../../dev/api/testRecords';
import { saveDocument } from '../../mobile/src/lib/documents/documentActions';
import { addDocument, uploadStatuses } from '../support/officeRecords';
import { takePhoto } from '../support/phoneActions';
import { postReceipt } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';
import { TEST_START_AT } from '../support/testClock';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const searchDocuments = async (query = {}) => (await manager.send(documentRoutes.list, { query })).items;

it('uploads a document that was photographed offline, with its photo', async () => {
  const phone = await server.startPhone(driver);
  await phone.setAirplaneMode(true);
  const key = await takePhoto(phone);
  await saveDocument(phone.services, driver.user.id, {
    ...buildDocument(driver.user.id, TEST_START_AT, { photoKeys: [key] }),
    date: '2027-01-08',
  });

  await phone.setAirplaneMode(false);
  await phone.syncNow();

  expect(await searchDocuments({ driverId: driver.user.id, date: '2027-01-08' })).toMatchObject([{ photoKeys: [key] }]);
  await expect(manager.send(mediaRoutes.download, { params: { key } })).resolves.toBeDefined();
});

it('finds a document by another spelling of its number', async () => {
  await addDocument(driver, driver, { shippingDocument: 'BOL 7731' });
  await addDocument(driver, driver, { shippingDocument: 'BOL 9000' });

  expect(await searchDocuments({ search: 'bol-7731' })).toMatchObject([{ shippingDocument: 'BOL 7731' }]);
});

it("lists a fuel card's purchase for the truck's driver", async () => {
  await uploadStatuses(driver, vehicle, [[-60, 'ON']]);

  await postReceipt(manager, vehicle.id, { date: '2027-01-08' });

  expect(await searchDocuments({ driverId: driver.user.id })).toMatchObject([{ type: 'fuel' }]);
});

it('keeps a document withdrawn when its first upload is repeated', async () => {
  const { id } = await addDocument(driver, driver);
  await addDocument(manager, driver, { id, isWithdrawn: true });

  await addDocument(driver, driver, { id });

  expect(await searchDocuments()).toEqual([]);
});

it('does not let a repeat alter a document', async () => {
  const { id } = await addDocument(driver, driver, { note: 'Two cases short' });

  expect(await addDocument(driver, driver, { id, note: 'Complete' })).toMatchObject({ note: 'Two cases short' });
});
