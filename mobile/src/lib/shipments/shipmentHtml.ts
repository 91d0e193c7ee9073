import {
  getFullName,
  joinDetails,
  listAssets,
  markup,
  renderDocument,
  renderFacts,
  renderTable,
  type DocumentContext,
  type Fact,
  type Fleet,
  type Markup,
  type ShipmentRecord,
  type Stop,
  type SupportingDocument,
} from '@dutyline/core';
import type { TextContext } from '../ifta/lineText';
import { renderSensorRecord } from '../safety/sensorRecordHtml';
import { describeStop, formatMinutes, sumDetentionMinutes } from './stopTexts';

export function listShipmentFacts(
  { driverIds, vehicleIds, trailerNumbers, startAt, endAt }: ShipmentRecord,
  { drivers, vehicles }: Fleet,
  { t, formatter }: TextContext,
): Fact[] {
  const facts: Fact[] = [
    [
      t('roles.driver'),
      drivers
        .filter(({ id }) => driverIds.includes(id))
        .map(getFullName)
        .join(', '),
    ],
    [
      t('equipment.truck'),
      vehicles
        .filter(({ id }) => vehicleIds.includes(id))
        .map(({ unitNumber }) => unitNumber)
        .join(', '),
    ],
    [t('equipment.trailers'), trailerNumbers.join(', ')],
    [t('exports.from'), formatter.formatFullDateTime(startAt)],
    [t('exports.to'), formatter.formatFullDateTime(endAt)],
  ];
  return facts.filter(([, value]) => value !== '');
}

function renderStops(stops: Stop[], { t, formatter }: TextContext): Markup {
  const columns = ['stop', 'arrived', 'departed', 'duration', 'freeTime', 'detention', 'source'] as const;
  return renderTable(
    columns.map((column) => t(`stops.${column}`)),
    stops.map((stop) => [
      describeStop(stop, t),
      formatter.formatFullDateTime(stop.arrivedAt),
      stop.departedAt ? formatter.formatFullDateTime(stop.departedAt) : t('stops.stillThere'),
      joinDetails(
        formatMinutes(stop.durationMinutes),
        stop.restMinutes > 0 && t('stops.rest', { duration: formatMinutes(stop.restMinutes) }),
      ),
      stop.freeMinutes === null ? '' : formatMinutes(stop.freeMinutes),
      stop.freeMinutes === null ? '' : formatMinutes(stop.detentionMinutes),
      joinDetails(
        t(`stops.sources.${stop.source}`),
        stop.freeMinutes !== null && stop.coordinates && `${stop.coordinates.lat}, ${stop.coordinates.lon}`,
      ),
    ]),
  );
}

function renderDocumentPage(
  { type, at, location, photoKeys }: SupportingDocument,
  photoUriByKey: Map<string, string>,
  { t, formatter }: TextContext,
): Markup {
  const photos = photoKeys.map((key) => {
    const uri = photoUriByKey.get(key);
    return uri ? markup`<img src="${uri}" alt="">` : markup`<p>${t('photos.pending')}</p>`;
  });
  return markup`<section><h1>${joinDetails(t(`documents.types.${type}`), at && formatter.formatFullDateTime(at), location?.name)}</h1>${photos}</section>`;
}

/** `photoUriByKey` has data URIs, because the print view cannot load files or send a token. */
export function buildShipmentHtml(
  record: ShipmentRecord,
  fleet: Fleet,
  photoUriByKey: Map<string, string>,
  context: DocumentContext,
): string {
  const {
    t,
    formatter,
    account: { company },
  } = context;
  const sensorPages = record.sensorRecords.flatMap((sensorRecord) => {
    const asset = listAssets(fleet).find(({ id }) => id === sensorRecord.sensor.vehicleId);
    return asset
      ? markup`<section>${renderSensorRecord(sensorRecord, sensorRecord.kind, asset, context)}</section>`
      : [];
  });
  const facts: Fact[] = [
    [t('company.name'), company.name],
    [t('company.dotNumber'), company.dotNumber],
    ...listShipmentFacts(record, fleet, context),
    [t('stops.detention'), formatMinutes(sumDetentionMinutes(record.stops))],
  ];
  return renderDocument([
    markup`<section>
      <h1>${joinDetails(t('shipments.record'), record.number)}</h1>
      ${renderFacts(facts)}${renderStops(record.stops, context)}
      <p>${t('shipments.method', { timezone: formatter.getTimezone(record.endAt) })}</p>
    </section>`,
    sensorPages,
    record.documents.map((document) => renderDocumentPage(document, photoUriByKey, context)),
  ]);
}
