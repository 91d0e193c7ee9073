import { convertReceiptToDocument, joinDetails, type Message, type SupportingDocument } from '@dutyline/core';
import { sql } from 'kysely';
import { RECEIPT_DRIVER_ID } from '../../documents/queries';
import type { ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import type { CsvRow } from '../../infrastructure/csv/writeCsv';
import { isWithin } from '../../infrastructure/database/expressions';
import { formatReportTime, getUnitNumber, getUserName, type AuditScope } from './AuditScope';
import { openMediaFile } from './mediaFiles';

/** 49 CFR 395.11(c)(1). Every other type is a receipt. */
const CATEGORY_BY_TYPE: Partial<Record<SupportingDocument['type'], string>> = {
  bill_of_lading: 'Bill of lading or schedule',
  proof_of_delivery: 'Bill of lading or schedule',
  trip_record: 'Dispatch or trip record',
  payroll: 'Payroll or settlement',
};

async function* listScopeDocuments({
  dependencies: { database },
  drivers,
  vehicles,
  firstDate,
  lastDate,
}: AuditScope): AsyncIterable<SupportingDocument & { receivedAt: string }> {
  const isInRange = sql<boolean>`date BETWEEN ${firstDate} AND ${lastDate}`;
  for (const { id } of drivers)
    yield* await database
      .selectFrom('documents')
      .selectAll()
      .where('driverId', '=', id)
      .where(isInRange)
      .orderBy('at')
      .execute();
  for (const { id } of vehicles) {
    const receipts = await database
      .selectFrom('fuelReceipts')
      .selectAll()
      .select(RECEIPT_DRIVER_ID.as('driverId'))
      .where('vehicleId', '=', id)
      .where(isInRange)
      .orderBy('date')
      .execute();
    yield* receipts.map((receipt) => ({
      ...convertReceiptToDocument(receipt, receipt.driverId),
      receivedAt: receipt.updatedAt,
    }));
  }
}

async function* listScopeMessages(scope: AuditScope): AsyncIterable<Message> {
  for (const { id } of scope.drivers)
    yield* await scope.dependencies.database
      .selectFrom('messages')
      .selectAll()
      .where('driverId', '=', id)
      .where(isWithin('writtenAt', scope))
      .orderBy('seq')
      .execute();
}

export async function* listDocumentRows(scope: AuditScope): AsyncIterable<CsvRow> {
  yield [
    'Driver',
    'Truck',
    'Log day',
    'Time',
    'Town',
    'Time and town from',
    'Type',
    'Category',
    'Shipping document',
    'Note',
    'Received',
    'Withdrawn',
    'Photos',
  ];
  for await (const document of listScopeDocuments(scope)) {
    yield [
      getUserName(scope, document.driverId),
      getUnitNumber(scope, document.vehicleId),
      document.date,
      formatReportTime(scope, document.at),
      document.location?.name,
      document.isTranscribed ? 'The document' : 'The photo',
      scope.context.t(`documents.types.${document.type}`),
      CATEGORY_BY_TYPE[document.type] ?? 'Receipt',
      document.shippingDocument,
      document.note,
      formatReportTime(scope, document.receivedAt),
      document.isWithdrawn ? 'Yes' : 'No',
      document.photoKeys.join(' '),
    ];
  }
}

export async function* listMessageRows(scope: AuditScope): AsyncIterable<CsvRow> {
  yield ['Driver', 'From', 'Text', 'Photo', 'Written', 'Delivered', 'Read'];
  for await (const { driverId, senderName, text, photoKey, writtenAt, deliveredAt, readAt } of listScopeMessages(scope))
    yield [
      getUserName(scope, driverId),
      senderName,
      text,
      photoKey,
      ...[writtenAt, deliveredAt, readAt].map((time) => formatReportTime(scope, time)),
    ];
}

/** Yields each photo once, although a correction or a message to several drivers repeats its key. */
export async function* listDocumentPhotos(scope: AuditScope): AsyncIterable<ArchiveFile> {
  const descriptionByKey = new Map<string, string>();
  for await (const { driverId, type, date, photoKeys } of listScopeDocuments(scope)) {
    for (const key of photoKeys)
      descriptionByKey.set(
        key,
        joinDetails(scope.context.t(`documents.types.${type}`), getUserName(scope, driverId), date),
      );
  }
  for await (const { photoKey, senderName, writtenAt } of listScopeMessages(scope)) {
    if (photoKey)
      descriptionByKey.set(photoKey, joinDetails(`Message from ${senderName}`, formatReportTime(scope, writtenAt)));
  }
  for (const [key, description] of descriptionByKey) yield await openMediaFile(scope, 'documents', key, description);
}
