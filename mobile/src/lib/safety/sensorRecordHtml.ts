import {
  compareText,
  getDurationMs,
  joinDetails,
  markup,
  parseTimeRange,
  renderLabeledValues,
  renderTable,
  sumBy,
  type Asset,
  type DocumentContext,
  type LabeledValue,
  type Markup,
  type SensorKind,
  type SensorRecord,
  type TextContext,
  type TimeRange,
} from '@dutyline/core';
import { buildSensorChart } from './sensorChart';

const CHART_WIDTH = 640;
const CHART_HEIGHT = 160;

export function listSensorValues(
  record: SensorRecord,
  kind: SensorKind,
  { t, formatter }: TextContext,
): LabeledValue[] {
  const { lowest, highest, excursions, doorOpenings, gaps } = record;
  const describePeriods = (periods: TimeRange[]): string => {
    const totalMs = sumBy(periods, (period) => getDurationMs(parseTimeRange(period)));
    return joinDetails(String(periods.length), periods.length > 0 && formatter.formatDuration(totalMs));
  };
  const labeledValues: LabeledValue[] = [];
  if (kind !== 'door' && lowest && highest) {
    labeledValues.push(
      [
        t('sensors.lowest'),
        joinDetails(formatter.formatSensorValue(kind, lowest.value), formatter.formatDateTime(lowest.at)),
      ],
      [
        t('sensors.highest'),
        joinDetails(formatter.formatSensorValue(kind, highest.value), formatter.formatDateTime(highest.at)),
      ],
      [t('sensors.outOfRange'), describePeriods(excursions)],
    );
  }
  if (kind === 'door' || doorOpenings.length > 0)
    labeledValues.push([t('sensors.doorOpenings'), describePeriods(doorOpenings)]);
  labeledValues.push([t('sensors.gaps'), describePeriods(gaps)]);
  return labeledValues;
}

function renderChart(record: SensorRecord, kind: SensorKind, { formatter }: TextContext): Markup {
  const { linePath, limitsPath, lowValue, highValue } = buildSensorChart(record, kind, [], CHART_WIDTH, CHART_HEIGHT);
  return markup`
    <svg viewBox="-56 0 ${CHART_WIDTH + 60} ${CHART_HEIGHT}" font-size="10" text-anchor="end">
      <text x="-6" y="12">${formatter.formatSensorValue(kind, highValue)}</text>
      <text x="-6" y="${CHART_HEIGHT - 4}">${formatter.formatSensorValue(kind, lowValue)}</text>
      <path d="${limitsPath}" stroke="currentColor" stroke-dasharray="4 4" />
      <path d="${linePath}" stroke="currentColor" stroke-linecap="round" fill="none" />
    </svg>`;
}

export function renderSensorRecord(
  record: SensorRecord,
  kind: SensorKind,
  asset: Asset,
  context: DocumentContext,
): Markup {
  const { t, formatter, account } = context;
  const { sensor, excursions, doorOpenings, gaps } = record;
  const labeledValues: LabeledValue[] = [
    [t('company.name'), account.company.name],
    [t(asset.kind === 'truck' ? 'equipment.truck' : 'trailers.number'), asset.unitNumber],
    [t('devices.types.sensor'), joinDetails(sensor.name, sensor.serial)],
    [t('sensors.readingCount'), formatter.formatNumber(record.readingCount)],
    [t('exports.from'), formatter.formatFullDateTime(record.startAt)],
    [t('exports.to'), joinDetails(formatter.formatFullDateTime(record.endAt), formatter.getTimezone(record.endAt))],
    ...listSensorValues(record, kind, context),
  ];
  const findings = [
    ...excursions.map((excursion) => ({
      ...excursion,
      text: t('sensors.excursion', {
        peak: formatter.formatSensorValue(kind, excursion.peakValue),
        limit: formatter.formatSensorValue(kind, excursion.threshold),
      }),
    })),
    ...doorOpenings.map((opening) => ({ ...opening, text: t('sensors.doorOpen') })),
    ...gaps.map((gap) => ({ ...gap, text: t('sensors.gap') })),
  ];
  const rows = findings
    .sort((left, right) => compareText(left.startAt, right.startAt))
    .map((finding) => [
      formatter.formatFullDateTime(finding.startAt),
      formatter.formatFullDateTime(finding.endAt),
      joinDetails(finding.text, formatter.formatDuration(getDurationMs(parseTimeRange(finding)))),
    ]);
  const parts = [
    markup`<h1>${joinDetails(t('sensors.record'), t(`sensors.kinds.${kind}`))}</h1>`,
    renderLabeledValues(labeledValues),
    record.readingCount > 0 ? renderChart(record, kind, context) : '',
    renderTable([t('edits.start'), t('edits.end'), t('status.note')], rows),
  ];
  return markup`${parts}`;
}
