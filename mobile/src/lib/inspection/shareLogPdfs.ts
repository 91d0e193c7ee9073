import {
  Formatter,
  RefusalError,
  renderDocument,
  renderLogPages,
  type DocumentContext,
  type EldReport,
} from '@dutyline/core';
import type { Documents } from '../../adapters/types';

/** Shares one PDF for each report that has a log. A PDF of several drivers could exhaust the phone's memory. */
export async function shareLogPdfs(
  documents: Documents,
  context: DocumentContext,
  reports: EldReport[],
): Promise<void> {
  let sharedCount = 0;
  for (const report of reports) {
    const pages = renderLogPages({ ...context, report, formatter: new Formatter(context.t, report.settings) });
    if (pages.length === 0) continue;
    await documents.sharePdf(
      `Logs-${report.driver.eldUsername}-${report.firstDate}-to-${report.lastDate}.pdf`,
      renderDocument(pages),
    );
    sharedCount += 1;
  }
  if (sharedCount === 0) throw new RefusalError('no_logs_in_range', 'no report has a log in its date range');
}
