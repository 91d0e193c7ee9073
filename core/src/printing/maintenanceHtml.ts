import { FULL_DATE } from '../formatting';
import type { Asset, Maintenance } from '../schemas';
import {
  markup,
  renderDocument,
  renderLabeledValues,
  renderTable,
  type DocumentContext,
  type LabeledValue,
} from './html';
import { describeRemainders, describeServiceRecord } from './serviceText';

/** The record that 49 CFR 396.3(b) requires for each vehicle. */
export function buildMaintenanceHtml(
  asset: Asset,
  { odometer, services, records }: Maintenance,
  context: DocumentContext,
): string {
  const { t, formatter, account } = context;
  const formatOdometer = (miles: number | null): string => (miles === null ? '' : formatter.formatMiles(miles));
  const labeledValues: LabeledValue[] = [
    [t('company.name'), account.company.name],
    [t('company.dotNumber'), account.company.dotNumber],
    [t(asset.kind === 'truck' ? 'vehicles.unitNumber' : 'trailers.number'), asset.unitNumber],
    [t('vehicles.vin'), asset.vin],
    [t('vehicles.plate'), asset.plate],
    [t('vehicles.description'), asset.description ?? ''],
    [t(asset.kind === 'truck' ? 'pairing.odometer' : 'trailers.towedMiles'), formatOdometer(odometer)],
  ];
  const serviceRows = services.map((service) => [
    service.name,
    formatter.formatDate(service.lastService.date, FULL_DATE),
    describeRemainders(service, context),
  ]);
  const recordRows = records.map((record) => [
    formatter.formatDate(record.date, FULL_DATE),
    describeServiceRecord(t, record),
    formatOdometer(record.odometer),
    record.performedBy,
    record.note,
    record.cost === null ? '' : formatter.formatDollars(record.cost),
  ]);
  const recordHeaders = [
    t('fuel.date'),
    t('maintenance.work'),
    t('pairing.odometer'),
    t('maintenance.performedBy'),
    t('status.note'),
    t('maintenance.cost'),
  ];
  return renderDocument([
    markup`<h1>${t('maintenance.history')}</h1>`,
    renderLabeledValues(labeledValues),
    renderTable(recordHeaders, recordRows),
    markup`<h2>${t('maintenance.services')}</h2>`,
    renderTable([t('maintenance.work'), t('maintenance.lastDone'), t('safety.state')], serviceRows),
  ]);
}
