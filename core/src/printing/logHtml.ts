import { getFullName } from '../accounts';
import { GRID_ROWS, roundGridTotals, type DailyLog } from '../duty-log';
import { buildReportDay } from '../eld-report';
import { formatClock, FULL_DATE, joinDetails } from '../formatting';
import { isSpecialStatus } from '../schemas';
import { getDayRule, listDates } from '../time';
import { buildGridGeometry } from './gridGeometry';
import { markup, renderLabeledValues, renderTable, type Markup } from './html';
import {
  listEventLines,
  listHeaderValues,
  listUnidentifiedLines,
  type EventLine,
  type ReportContext,
} from './officerReport';
import { PAPER_COLOR } from './paperColors';

// At the page's width this exceeds the 6 by 1.5 inches of 49 CFR 395 Appendix A 4.8.1.3(c).
const GRID_WIDTH = 640;
const GRID_HEIGHT = 160;
const COLUMNS = ['time', 'name', 'location', 'miles', 'engineHours', 'origin', 'details'] as const;

function renderLabel(x: number, y: number, text: string | number): Markup {
  return markup`<text x="${x}" y="${y}" text-anchor="middle">${text}</text>`;
}

function renderGrid(day: DailyLog, timezone: string): Markup {
  const { hourLines, rowLinesPath, ticksPath, dutyLinePath, segments } = buildGridGeometry(
    day,
    day.entries,
    timezone,
    GRID_WIDTH,
    GRID_HEIGHT,
  );
  const hourLinesPath = hourLines.map(({ x }) => `M${x} 0V${GRID_HEIGHT}`).join('');
  const getRowY = (index: number): number => ((index + 0.6) * GRID_HEIGHT) / GRID_ROWS.length;
  const lines = segments.map(
    ({ status, x1, x2, y }) =>
      markup`<path d="M${x1} ${y}H${x2}" stroke-dasharray="${isSpecialStatus(status) ? '2 2' : 'none'}" />`,
  );
  const hourLabels = hourLines.map(({ x, hour }) => renderLabel(x, -5, hour));
  const rowLabels = GRID_ROWS.map((row, index) => [
    renderLabel(-18, getRowY(index), row),
    renderLabel(GRID_WIDTH + 22, getRowY(index), formatClock(roundGridTotals(day.totalsMs)[row])),
  ]);
  const specialStatusLabels = segments
    .filter(({ status }) => isSpecialStatus(status))
    .map(({ status, x1, x2, y }) => renderLabel((x1 + x2) / 2, status === 'PC' ? y - 5 : y + 14, status));
  const labels = [hourLabels, rowLabels, specialStatusLabels];

  return markup`
    <svg viewBox="-36 -18 ${GRID_WIDTH + 78} ${GRID_HEIGHT + 22}" font-size="10">
      <path d="${hourLinesPath + rowLinesPath + ticksPath}" stroke="${PAPER_COLOR.border}" />
      <path d="${dutyLinePath}" stroke="currentColor" fill="none" />
      <g stroke="currentColor" stroke-width="3">${lines}</g>
      ${labels}
    </svg>`;
}

function renderEventTable(lines: EventLine[], { t }: ReportContext): Markup {
  return renderTable(
    COLUMNS.map((column) => t(`officer.columns.${column}`)),
    lines.map((line) => COLUMNS.map((column) => line[column])),
  );
}

/** Returns no page for a day without a log. */
export function renderDayPages(date: string, context: ReportContext): Markup[] {
  const { t, formatter, report } = context;
  const day = buildReportDay(report, date);
  if (day.entries.length === 0) return [];
  return [
    markup`
    <section>
      <h1>${joinDetails(t('officer.pdfTitle'), getFullName(report.driver), formatter.formatDate(date, FULL_DATE))}</h1>
      ${renderLabeledValues(listHeaderValues(day, context))}${renderGrid(day, getDayRule(date, report.settings).timezone)}
      ${renderEventTable(listEventLines(day, context), context)}
    </section>`,
  ];
}

export function renderUnidentifiedPages(context: ReportContext): Markup[] {
  const { t, report } = context;
  if (report.drives.length === 0) return [];
  return [
    markup`
    <section>
      <h1>${joinDetails(t('officer.unidentifiedPdfTitle'), getFullName(report.driver))}</h1>
      ${renderEventTable(listUnidentifiedLines(context), context)}
    </section>`,
  ];
}

export function renderLogPages(context: ReportContext): Markup[] {
  const { firstDate, lastDate } = context.report;
  return [
    ...listDates(firstDate, lastDate).flatMap((date) => renderDayPages(date, context)),
    ...renderUnidentifiedPages(context),
  ];
}
