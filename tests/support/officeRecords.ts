import { documentRoutes, findingRoutes, mediaRoutes, messageRoutes, stopRoutes } from '@dutyline/core';
import { buildDocument, buildMessage } from '../../dev/api/testRecords';
import { buildSamplePhotoForm } from '../../dev/stand-ins/simulatedFiles';
import { buildDriverEvent, uploadEvents } from './eventUploads';
import { ILLINOIS } from './positions';
import { getTestTime, TEST_START_AT } from './testClock';

/** Uploads statuses as [minutes from TEST_START_AT, status, fields]. They have a load and a location unless `fields` says otherwise. */
export async function uploadStatuses(driver, vehicle, statuses, watermarkMinute = 0) {
  const events = statuses.map(([minute, status, fields]) =>
    buildDriverEvent(
      driver,
      {
        status,
        startAt: getTestTime(minute),
        seq: 1_000_000 + minute,
        coordinates: ILLINOIS,
        trailerNumbers: 'TR1',
        shippingDocument: 'BOL 1',
        ...fields,
      },
      { vehicle },
    ),
  );
  const { refused } = await uploadEvents(driver, events, getTestTime(watermarkMinute));
  if (refused[0]) throw new Error(refused[0].message);
  return events;
}

export async function listFindings(caller, query = {}) {
  return (await caller.send(findingRoutes.list, { query })).items;
}

export async function sendMessage(sender, driver, text: string, fields = {}) {
  const { messages } = await sender.send(messageRoutes.send, {
    body: { messages: [{ ...buildMessage(driver.user.id, text, TEST_START_AT), ...fields }] },
  });
  return messages[0];
}

export async function uploadPhoto(caller) {
  return (await caller.send(mediaRoutes.upload, { query: {}, body: buildSamplePhotoForm() })).key;
}

export function addDocument(author, driver, fields = {}) {
  return author.send(documentRoutes.save, { body: buildDocument(driver.user.id, TEST_START_AT, fields) });
}

export async function addSite(manager, fields = {}) {
  const body = { id: crypto.randomUUID(), name: 'Acme Foods', ...ILLINOIS, ...fields };
  await manager.send(stopRoutes.saveSite, { body });
  return body;
}
