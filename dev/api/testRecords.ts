import {
  DVIR_PARTS,
  type DocumentFields,
  type DvirItem,
  type DvirReport,
  type NewMessage,
  type NewServiceRecord,
  type ServicePoint,
  type ServiceSchedule,
} from '@dutyline/core';

const SAMPLE_SIGNATURE =
  'M60 170L90 70L120 160L150 80L175 170L215 130L240 165L280 120L300 168L350 135L390 160L470 125L540 140';

/** Builds a report in which every part is OK, apart from `defects`. */
export function buildDvirReport(
  vehicleId: string,
  signedAt: string,
  defects: Omit<DvirItem, 'ok'>[] = [],
  fields: Partial<DvirReport> = {},
): DvirReport {
  const items = DVIR_PARTS.map((part) => {
    const defect = defects.find((candidate) => candidate.part === part);
    return { part, note: '', isUnsafe: false, ok: !defect, ...defect };
  });
  return {
    id: crypto.randomUUID(),
    vehicleId,
    signedAt,
    items,
    type: 'pre',
    odometer: null,
    trailerNumbers: '',
    photoKeys: [],
    defectAnswers: [],
    signature: SAMPLE_SIGNATURE,
    ...fields,
  };
}

export function buildFileForm(bytes: Uint8Array, type: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes as BlobPart], { type }), 'sample');
  return form;
}

/** By default it has no interval. */
export function buildServiceSchedule(
  vehicleId: string,
  fields: Partial<ServiceSchedule>,
  lastService: Pick<ServicePoint, 'date'> & Partial<ServicePoint>,
): ServiceSchedule {
  return {
    id: crypto.randomUUID(),
    vehicleId,
    name: 'Oil change',
    intervalMiles: null,
    intervalEngineHours: null,
    intervalMonths: null,
    lastService: { odometer: null, engineHours: null, ...lastService },
    ...fields,
  };
}

export function buildServiceRecord(
  vehicleId: string,
  date: string,
  fields: Partial<NewServiceRecord> = {},
): NewServiceRecord {
  return {
    id: crypto.randomUUID(),
    vehicleId,
    date,
    scheduleId: null,
    name: 'Oil change',
    performedBy: 'Crossroads Truck Repair',
    note: '',
    cost: null,
    odometer: null,
    engineHours: null,
    ...fields,
  };
}

export function buildDocument(
  driverId: string,
  at: string,
  fields: Partial<DocumentFields> = {},
): DocumentFields & { id: string } {
  return {
    id: crypto.randomUUID(),
    driverId,
    vehicleId: null,
    type: 'bill_of_lading',
    at,
    location: null,
    isTranscribed: false,
    shippingDocument: '',
    note: '',
    photoKeys: [crypto.randomUUID()],
    ...fields,
  };
}

export function buildMessage(driverId: string, text: string, writtenAt: string): NewMessage {
  return { id: crypto.randomUUID(), driverId, kind: 'text', text, photoKey: null, answeredId: null, writtenAt };
}
