import {
  getFullName,
  joinDetails,
  listAssets,
  markup,
  renderDocument,
  renderLabeledValues,
  renderTable,
  type DocumentContext,
  type Fleet,
  type LabeledValue,
  type Markup,
  type ShipmentRecord,
  type Stop,
  type SupportingDocument,
  type TextContext,
} from '@dutyline/core';
import { renderSensorRecord } from '../safety/sensorRecordHtml';
import { describeStop, formatMinutes, sumDetentionMinutes } from './stopTexts';

export function listShipmentValues(
  { driverIds, vehicleIds, trailerNumbers, startAt, endAt }: ShipmentRecord,
  { drivers, vehicles }: Fleet,
  { t, formatter }: TextContext,
): LabeledValue[] {
  const labeledValues: LabeledValue[] = [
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
  return labeledValues.filter(([, value]) => value !== '');
}

function renderStops(stops: Stop[], { t, formatter }: TextContext): Markup {
  const columns = ['stop', 'arrived', 'departed', 'duration', 'freeTime', 'detention', 'source'] as const;
  const listCells = (stop: Stop): string[] => {
    const { departedAt, restMinutes, freeMinutes, coordinates } = stop;
    const isCustomerStop = freeMinutes !== null;
    const restText = restMinutes > 0 && t('stops.rest', { duration: formatMinutes(restMinutes) });
    const coordinateText = isCustomerStop && coordinates && `${coordinates.lat}, ${coordinates.lon}`;
    return [
      describeStop(stop, t),
      formatter.formatFullDateTime(stop.arrivedAt),
      departedAt ? formatter.formatFullDateTime(departedAt) : t('stops.stillThere'),
      joinDetails(formatMinutes(stop.durationMinutes), restText),
      isCustomerStop ? formatMinutes(freeMinutes) : '',
      isCustomerStop ? formatMinutes(stop.detentionMinutes) : '',
      joinDetails(t(`stops.sources.${stop.source}`), coordinateText),
    ];
  };
  return renderTable(
    columns.map((column) => t(`stops.${column}`)),
    stops.map(listCells),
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
  const labeledValues: LabeledValue[] = [
    [t('company.name'), company.name],
    [t('company.dotNumber'), company.dotNumber],
    ...listShipmentValues(record, fleet, context),
    [t('stops.detention'), formatMinutes(sumDetentionMinutes(record.stops))],
  ];
  return renderDocument([
    markup`<section>
      <h1>${joinDetails(t('shipments.record'), record.number)}</h1>
      ${renderLabeledValues(labeledValues)}${renderStops(record.stops, context)}
      <p>${t('shipments.method', { timezone: formatter.getTimezone(record.endAt) })}</p>
    </section>`,
    sensorPages,
    record.documents.map((document) => renderDocumentPage(document, photoUriByKey, context)),
  ]);
}
