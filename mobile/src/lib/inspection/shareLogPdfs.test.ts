import { buildEldReport, createI18n, Formatter } from '@dutyline/core';
import { expect, it, vi } from 'vitest';
import { buildDutyEvent } from '../../../../core/src/testing/logBuilders';
import { buildFileInput, REPORT_CO_DRIVER, REPORT_DRIVER } from '../../../../core/src/testing/reportBuilders';
import { shareLogPdfs } from './shareLogPdfs';

it('prints each driver of an audit in a PDF of their own', async () => {
  const { t } = createI18n(['en']);
  const context = { t, formatter: new Formatter(t, 'America/Chicago'), vehicles: [], eldRegistration: null };
  const reports = [REPORT_DRIVER, REPORT_CO_DRIVER].map((driver) => {
    const events = [buildDutyEvent({ status: 'ON', startAt: '2027-01-08T12:00:00.000Z' }, { driver })];
    return buildEldReport(buildFileInput({ driver, events }));
  });
  const sharePdf = vi.fn();

  await shareLogPdfs({ sharePdf }, context, reports);

  const namesByPdf = sharePdf.mock.calls.map(([, html]) => [...new Set(html.match(/Rivera|Gill/g))]);
  expect(namesByPdf).toEqual([['Rivera'], ['Gill']]);
});
