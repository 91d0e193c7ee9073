import {
  correctEventTimes,
  correctTimestamp,
  createStoredReader,
  documentRoutes,
  dvirRoutes,
  dvirWithDefectsSchema,
  MAX_DVIR_BATCH_SIZE,
  MAX_EVENT_BATCH_SIZE,
  MAX_MESSAGE_BATCH_SIZE,
  MAX_TELEMETRY_BATCH_SIZE,
  messageReceiptSchema,
  messageRoutes,
  messageSchema,
  pairingSchema,
  positionRoutes,
  positionSchema,
  profileRoutes,
  profileSchema,
  readStoredEditRequest,
  readStoredEvent,
  receiptRoutes,
  safetyEventSchema,
  safetyReportSchema,
  safetyRoutes,
  sensorReadingSchema,
  sensorRoutes,
  speedTraceSchema,
  supportingDocumentSchema,
  supportRequestSchema,
  supportRoutes,
  transferRoutes,
  transferSchema,
  violationRoutes,
  violationSchema,
  type ClockCorrection,
  type DutyEvent,
  type DvirWithDefects,
  type EditRequest,
  type Message,
  type MessageReceipt,
  type Pairing,
  type Position,
  type Profile,
  type SafetyEvent,
  type SafetyReport,
  type SensorReading,
  type SpeedTrace,
  type SupportingDocument,
  type SupportRequest,
  type Transfer,
  type Violation,
} from '@dutyline/core';
import { revertEditEffects, saveEvent } from '../database/eventRows';
import {
  createBatchSender,
  createRecordSender,
  queuedReceiptSchema,
  sendDvirs,
  sendLogEdit,
  sendPairing,
  sendPhoto,
  sendReceipt,
  type QueuedLogEdit,
  type QueuedReceipt,
} from './senders';
import type { Pull, RecordDeclaration, Upload } from './types';

export interface PayloadByKind {
  event: DutyEvent;
  /** An empty event batch. */
  watermark: null;
  violation: Violation;
  acknowledgement: Violation;
  editRequest: EditRequest;
  logEdit: QueuedLogEdit;
  transfer: Transfer;
  profile: Profile;
  fuelReceipt: QueuedReceipt;
  position: Position;
  safetyReport: SafetyReport;
  /** Its upload sends the driver's comment. */
  safetyEvent: SafetyEvent;
  sensorReading: SensorReading;
  supportRequest: SupportRequest;
  pairing: Pairing;
  dvir: DvirWithDefects;
  document: SupportingDocument;
  message: Message;
  messageReceipt: MessageReceipt;
  speedTrace: SpeedTrace;
  /** The record id is the media key. */
  photo: null;
}
export type RecordKind = keyof PayloadByKind;
export type QueuedKind = Exclude<RecordKind, 'violation' | 'editRequest'>;

const getId = ({ id }: { id: string }): string => id;

function correctTelemetryTime<Payload extends { at: string }>(payload: Payload, correction: ClockCorrection): Payload {
  return { ...payload, at: correctTimestamp(payload.at, correction) };
}

const RECORD_KINDS: { [Kind in RecordKind]: RecordDeclaration<PayloadByKind[Kind]> } = {
  event: {
    readPayload: readStoredEvent,
    upload: {
      queue: 'dutyLog',
      maxBatchSize: MAX_EVENT_BATCH_SIZE,
      correctTimes: correctEventTimes,
      sendRecords: (records, { sendEvents }) => sendEvents(records.map(({ payload }) => payload)),
    },
  },
  watermark: {
    readPayload: () => null,
    upload: { queue: 'dutyLog', ...createRecordSender((_record, { sendEvents }) => sendEvents([])) },
  },
  violation: {
    readPayload: createStoredReader(violationSchema),
    pull: { getId, getTime: ({ startedAt }) => startedAt },
  },
  acknowledgement: {
    readPayload: createStoredReader(violationSchema),
    upload: {
      queue: 'dutyLog',
      isDismissible: true,
      ...createRecordSender(async ({ recordId }, { sendRequest, pullChanges }) => {
        await sendRequest(violationRoutes.acknowledge, { params: { id: recordId }, body: {} });
        // The queue row keeps the violation acknowledged until the feed has brought its new state.
        await pullChanges();
      }),
    },
  },
  editRequest: {
    readPayload: readStoredEditRequest,
    pull: { getId, getTime: ({ proposedAt }) => proposedAt },
  },
  logEdit: {
    readPayload: ({ edit, effects }: QueuedLogEdit) => ({ edit, effects: effects.map(readStoredEvent) }),
    upload: {
      queue: 'dutyLog',
      isDismissible: true,
      ...createRecordSender(sendLogEdit),
      async saveAccepted(transaction, { effects }) {
        for (const event of effects) await saveEvent(transaction, event);
      },
      revertAccepted: (transaction, { effects }) => revertEditEffects(transaction, effects),
    },
  },
  transfer: {
    readPayload: createStoredReader(transferSchema),
    upload: {
      queue: 'dutyLog',
      isSentOnce: true,
      isDismissible: true,
      ...createRecordSender(async ({ payload }, { sendRequest, saveServerCopies }) =>
        saveServerCopies([await sendRequest(transferRoutes.create, { body: payload })]),
      ),
    },
    pull: {
      getId,
      getTime: ({ requestedAt }) => requestedAt,
      fetchPage: (sendRequest, driverId, offset) => sendRequest(transferRoutes.list, { query: { driverId, offset } }),
    },
  },
  profile: {
    readPayload: createStoredReader(profileSchema),
    upload: {
      queue: 'documents',
      isDismissible: true,
      ...createRecordSender(({ payload }, { sendRequest }) => sendRequest(profileRoutes.update, { body: payload })),
    },
  },
  fuelReceipt: {
    readPayload: createStoredReader(queuedReceiptSchema),
    upload: { queue: 'documents', ...createRecordSender(sendReceipt) },
    pull: {
      getId,
      getTime: ({ date }) => date,
      fetchPage: (sendRequest, _userId, offset) => sendRequest(receiptRoutes.listOwn, { query: { offset } }),
    },
  },
  position: {
    readPayload: createStoredReader(positionSchema),
    upload: {
      queue: 'telemetry',
      correctTimes: correctTelemetryTime,
      ...createBatchSender(MAX_TELEMETRY_BATCH_SIZE, async (positions, { sendRequest, requestPullIfBehind }) => {
        const { logRevision } = await sendRequest(positionRoutes.upload, { body: { positions } });
        if (logRevision !== undefined) await requestPullIfBehind(logRevision);
      }),
    },
  },
  safetyReport: {
    readPayload: createStoredReader(safetyReportSchema),
    upload: {
      queue: 'telemetry',
      correctTimes: correctTelemetryTime,
      ...createRecordSender(({ payload }, { sendRequest }) => sendRequest(safetyRoutes.report, { body: payload })),
    },
  },
  safetyEvent: {
    readPayload: createStoredReader(safetyEventSchema),
    upload: {
      queue: 'documents',
      isDismissible: true,
      ...createRecordSender(async ({ payload }, { sendRequest, saveServerCopies }) =>
        saveServerCopies([await sendRequest(safetyRoutes.comment, { params: payload, body: payload })]),
      ),
    },
    pull: {
      getId,
      getTime: ({ at }) => at,
      canLeaveList: true,
      fetchPage: (sendRequest, driverId, offset) => sendRequest(safetyRoutes.list, { query: { driverId, offset } }),
    },
  },
  sensorReading: {
    readPayload: createStoredReader(sensorReadingSchema),
    upload: {
      queue: 'telemetry',
      correctTimes: correctTelemetryTime,
      ...createBatchSender(MAX_TELEMETRY_BATCH_SIZE, (readings, { sendRequest }) =>
        sendRequest(sensorRoutes.upload, { body: { readings } }),
      ),
    },
  },
  supportRequest: {
    readPayload: createStoredReader(supportRequestSchema),
    upload: {
      queue: 'documents',
      isSentOnce: true,
      isDismissible: true,
      ...createRecordSender(async ({ payload }, { sendRequest, saveServerCopies }) => {
        const { state } = await sendRequest(supportRoutes.create, { body: payload });
        await saveServerCopies([{ ...payload, state }]);
      }),
    },
    pull: { getId, getTime: ({ requestedAt }) => requestedAt },
  },
  pairing: {
    readPayload: createStoredReader(pairingSchema),
    upload: { queue: 'documents', isDismissible: true, ...createRecordSender(sendPairing) },
  },
  dvir: {
    readPayload: createStoredReader(dvirWithDefectsSchema),
    upload: {
      queue: 'documents',
      correctTimes: (dvir, correction) => ({ ...dvir, signedAt: correctTimestamp(dvir.signedAt, correction) }),
      ...createBatchSender(MAX_DVIR_BATCH_SIZE, sendDvirs),
    },
    pull: {
      getId,
      getTime: ({ signedAt }) => signedAt,
      fetchPage: (sendRequest, driverId, offset) => sendRequest(dvirRoutes.list, { query: { driverId, offset } }),
    },
  },
  document: {
    readPayload: createStoredReader(supportingDocumentSchema),
    upload: {
      queue: 'documents',
      correctTimes: (document, correction) => ({
        ...document,
        at: document.at && correctTimestamp(document.at, correction),
      }),
      ...createRecordSender(async ({ payload }, { sendRequest, saveServerCopies }) =>
        saveServerCopies([await sendRequest(documentRoutes.save, { body: documentRoutes.save.body.parse(payload) })]),
      ),
    },
    pull: {
      getId,
      getTime: ({ at, date }) => at ?? date,
      canLeaveList: true,
      fetchPage: (sendRequest, driverId, offset) => sendRequest(documentRoutes.list, { query: { driverId, offset } }),
    },
  },
  message: {
    readPayload: createStoredReader(messageSchema),
    upload: {
      queue: 'documents',
      isDismissible: true,
      correctTimes: (message, correction) => ({
        ...message,
        writtenAt: correctTimestamp(message.writtenAt, correction),
      }),
      ...createBatchSender(MAX_MESSAGE_BATCH_SIZE, async (messages, { sendRequest, saveServerCopies }) =>
        saveServerCopies((await sendRequest(messageRoutes.send, { body: { messages } })).messages),
      ),
    },
    pull: { getId, getTime: ({ writtenAt }) => writtenAt },
  },
  messageReceipt: {
    readPayload: createStoredReader(messageReceiptSchema),
    upload: {
      queue: 'documents',
      isSentOnce: true,
      isDismissible: true,
      ...createRecordSender(({ payload }, { sendRequest }) => sendRequest(messageRoutes.confirm, { body: payload })),
    },
  },
  speedTrace: {
    readPayload: createStoredReader(speedTraceSchema),
    upload: {
      queue: 'documents',
      ...createRecordSender(({ payload }, { sendRequest }) =>
        sendRequest(safetyRoutes.addSpeedTrace, { body: payload }),
      ),
    },
  },
  photo: {
    readPayload: () => null,
    upload: { queue: 'media', ...createRecordSender(sendPhoto) },
  },
};

export function parsePayload<Kind extends RecordKind>(kind: Kind, json: string): PayloadByKind[Kind] {
  return RECORD_KINDS[kind].readPayload(JSON.parse(json));
}

export function getUpload<Kind extends QueuedKind>(kind: Kind): Upload<PayloadByKind[Kind]> {
  const { upload }: RecordDeclaration<PayloadByKind[Kind]> = RECORD_KINDS[kind];
  if (!upload) throw new RangeError(`kind must declare an upload, received ${kind}`);
  return upload;
}

export function getPull<Kind extends RecordKind>(kind: Kind): Pull<PayloadByKind[Kind]> {
  const { pull }: RecordDeclaration<PayloadByKind[Kind]> = RECORD_KINDS[kind];
  if (!pull) throw new RangeError(`kind must declare a pull, received ${kind}`);
  return pull;
}
