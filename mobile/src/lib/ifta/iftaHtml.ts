import {
  joinDetails,
  markup,
  renderDocument,
  renderLabeledValues,
  renderTable,
  type DocumentContext,
  type IftaReport,
  type LabeledValue,
} from '@dutyline/core';
import { describeFuelTotals, describeLineName, describeLineNotes, listLineQuantityValues } from '../ifta/lineText';
import { listReportWarnings } from './lineText';

export function buildIftaHtml(report: IftaReport, context: DocumentContext): string {
  const {
    t,
    formatter,
    account: { company },
  } = context;
  const formatTax = (amount: number | null): string =>
    amount === null ? t('ifta.taxMissing') : formatter.formatDollars(amount);
  const headers = [
    t('fuel.jurisdiction'),
    t('planner.miles'),
    t('ifta.taxableGallons'),
    t('ifta.purchasedGallons'),
    t('ifta.netGallons'),
    t('ifta.rate'),
    t('ifta.taxDue'),
  ];
  const { jurisdictions, totalTax } = report.estimate ?? report;
  const rows = jurisdictions.map((line) => [
    describeLineName(t, line),
    ...listLineQuantityValues(line, context).map(([, value]) => value),
    describeLineNotes(line, context),
    formatTax(line.taxDue),
  ]);
  const labeledValues: LabeledValue[] = [
    [t('company.name'), company.name],
    [t('company.dotNumber'), company.dotNumber],
    [t('ifta.taxDue'), joinDetails(formatTax(totalTax), report.estimate && t('ifta.estimated'))],
  ];
  const summaries = [
    ...report.fuelTypes.map((totals) => describeFuelTotals(totals, context)),
    ...listReportWarnings(report, context),
    report.filedAt ? t('ifta.filed', { time: formatter.formatFullDateTime(report.filedAt) }) : '',
  ];

  return renderDocument([
    markup`<h1>IFTA ${formatter.formatQuarter(report.quarter)}</h1>`,
    renderLabeledValues(labeledValues),
    summaries.map((text) => markup`<p>${text}</p>`),
    renderTable(headers, rows),
  ]);
}
