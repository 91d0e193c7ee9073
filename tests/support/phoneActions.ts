import { receiptFieldsSchema } from '@dutyline/core';
import { createDraft, dvirFormSchema, saveDvir } from '../../mobile/src/lib/dvir/dvirDraft';
import { addPhoto } from '../../mobile/src/lib/media/photos';

/** Saves a pre-trip report on the phone, with `defect` as the finding for its first part. */
export function saveInspection({ services, account }, vehicleId, { defect, photoKeys = [] } = {}) {
  const draft = { ...createDraft(services.dutyTracker.getState(), 'pre', vehicleId), photoKeys };
  if (defect) draft.items[0] = { ...draft.items[0], ok: false, ...defect };
  return saveDvir(services, account, dvirFormSchema.parse(draft), [], 'M1 1L9 9');
}

export function buildReceiptFields(vehicleId) {
  return receiptFieldsSchema.parse({
    vehicleId,
    date: '2027-01-08',
    jurisdiction: 'IL',
    gallons: 90,
    amount: 340,
    fuelType: 'diesel',
  });
}

export function listQueueRows({ sqlite }) {
  return sqlite.prepare('SELECT kind, state, error_code AS errorCode FROM sync_queue ORDER BY seq').all();
}

/** Returns an array that receives each later request of the phone, with its time and its response. */
export function recordRequests(phone) {
  const requests = [];
  const { handleRequest } = phone;
  phone.handleRequest = async (request) => {
    const recorded = { ...request, atMs: phone.services.clock.now() };
    requests.push(recorded);
    recorded.response = await handleRequest(request);
    return recorded.response;
  };
  return requests;
}

export function takePhoto({ services, account }) {
  return addPhoto(services, 'camera', { userId: account.user.id, formName: 'dvir' });
}
