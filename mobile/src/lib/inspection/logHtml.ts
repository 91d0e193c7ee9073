import {
  buildDailyLog,
  getFullName,
  GRID_ROWS,
  isSpecialStatus,
  listDates,
  RefusalError,
  type DailyLog,
  type DateRange,
} from '@dutyline/core';
import type { Documents } from '../../adapters/types';
import { PAPER_COLOR } from '../../constants/theme';
import { formatClock, FULL_DATE, joinDetails } from '../../utils/formatters';
import { buildGridGeometry } from '../duty-log/gridGeometry';
import { listEventLines, listHeaderFacts, type ReportContext } from '../inspection/officerReport';
import { markup, renderDocument, renderFacts, renderTable, type Markup } from '../pdf/html';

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
  const labels = [
    hourLines.map(({ x, hour }) => renderLabel(x, -5, hour)),
    GRID_ROWS.map((row, index) => [
      renderLabel(-18, getRowY(index), row),
      renderLabel(GRID_WIDTH + 22, getRowY(index), formatClock(day.totalsMs[row])),
    ]),
    segments
      .filter(({ status }) => isSpecialStatus(status))
      .map(({ status, x1, x2, y }) => renderLabel((x1 + x2) / 2, status === 'PC' ? y - 5 : y + 14, status)),
  ];

  return markup`
    <svg viewBox="-36 -18 ${GRID_WIDTH + 78} ${GRID_HEIGHT + 22}" font-size="10">
      <path d="${hourLinesPath + rowLinesPath + ticksPath}" stroke="${PAPER_COLOR.border}" />
      <path d="${dutyLinePath}" stroke="currentColor" fill="none" />
      <g stroke="currentColor" stroke-width="3">${lines}</g>
      ${labels}
    </svg>`;
}

/** Renders one page for each day of `range` that has a log. */
export function renderLogPages({ firstDate, lastDate }: DateRange, context: ReportContext): Markup[] {
  const {
    t,
    formatter,
    events,
    nowMs,
    driver,
    account: { company },
  } = context;
  const days = listDates(firstDate, lastDate).map((date) => buildDailyLog(events, date, company.timezone, nowMs));
  return days
    .filter(({ entries }) => entries.length > 0)
    .map((day) => {
      const table = renderTable(
        COLUMNS.map((column) => t(`officer.columns.${column}`)),
        listEventLines(day, context).map((line) => COLUMNS.map((column) => line[column])),
      );
      return markup`
      <section>
        <h1>${joinDetails(t('officer.pdfTitle'), getFullName(driver), formatter.formatDate(day.date, FULL_DATE))}</h1>
        ${renderFacts(listHeaderFacts(day, context))}${renderGrid(day, company.timezone)}${table}
      </section>`;
    });
}

export async function shareLogPdf(
  documents: Documents,
  { firstDate, lastDate }: DateRange,
  pages: Markup[],
): Promise<void> {
  if (pages.length === 0) throw new RefusalError('no_logs_in_range', `no log exists from ${firstDate} to ${lastDate}`);
  await documents.sharePdf(`Logs-${firstDate}-to-${lastDate}.pdf`, renderDocument(pages));
}
