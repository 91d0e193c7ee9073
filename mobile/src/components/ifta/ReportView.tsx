import {
  getQuarter,
  iftaRoutes,
  joinDetails,
  listFilingProblems,
  type IftaDifference,
  type IftaLine,
  type IftaReport,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useServerQuery } from '../../hooks/useServerQuery';
import { describeLineName } from '../../lib/ifta/lineText';
import { Button, LinkRow, ListCard, Notice, QueryView, RecordList, Row } from '../common';
import { FileReturnSheet } from './FileReturnSheet';
import { IftaExportSheet } from './IftaExportSheet';
import { JurisdictionRow } from './JurisdictionRow';
import { RateSheet } from './RateSheet';
import { TotalCard } from './TotalCard';

function ReportHeader({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { quarter, fuelTypes, filedAt, differences } = report;
  const problemCount = filedAt ? 0 : listFilingProblems(report).length;
  const describeDifference = (line: IftaDifference): string =>
    `${describeLineName(t, line)}: ${joinDetails(t('format.miles', { value: formatter.formatSigned(line.miles) }), t('format.gallons', { value: formatter.formatSigned(line.purchasedGallons) }), formatter.formatDollars(line.taxDue))}`;

  return (
    <>
      {report.isRecalculating && <Notice icon="sync-outline" text={t('ifta.recalculating')} />}
      {fuelTypes.length > 0 && <TotalCard report={report} />}
      {filedAt && (
        <Notice
          tone="success"
          icon="lock-closed-outline"
          text={t('ifta.filed', { time: formatter.formatFullDateTime(filedAt) })}
        />
      )}
      {differences.length > 0 && (
        <Notice tone="warning" title={t('ifta.differences')} text={differences.map(describeDifference).join('\n')} />
      )}
      <ListCard>
        <LinkRow
          icon={problemCount > 0 ? 'alert-circle-outline' : 'options-outline'}
          iconColor={problemCount > 0 ? COLOR.warning : COLOR.accent}
          title={problemCount > 0 ? t('ifta.problemCount', { count: problemCount }) : t('ifta.review')}
          href={`/manager/ifta-review?quarter=${quarter}`}
        />
        {fuelTypes.length > 0 && (
          <LinkRow icon="calendar-outline" title={t('ifta.months')} href={`/manager/ifta-months?quarter=${quarter}`} />
        )}
      </ListCard>
    </>
  );
}

export function ReportView({ quarter }: { quarter: string }): ReactNode {
  const { t } = useTranslation();
  const hasEnded = quarter < getQuarter(useToday());
  const query = useServerQuery(iftaRoutes.getReport, { query: { quarter } });
  const [sheet, setSheet] = useState<'export' | 'file' | null>(null);
  const [editedLine, setEditedLine] = useState<IftaLine | null>(null);

  return (
    <QueryView query={query}>
      {(report) => (
        <>
          <RecordList
            header={<ReportHeader report={report} />}
            items={(report.estimate ?? report).jurisdictions}
            getKey={({ code, fuelType, rate }) => `${code} ${fuelType} ${rate?.effectiveFrom}`}
            renderRow={(line) => (
              <JurisdictionRow
                line={line}
                maxMiles={Math.max(...report.jurisdictions.map(({ miles }) => miles))}
                onPress={line.isMember && !report.filedAt ? () => setEditedLine(line) : undefined}
              />
            )}
            emptyState={{ icon: 'receipt-outline', title: t('ifta.empty'), text: t('ifta.emptyText') }}
            footer={
              <Row>
                <Button grows variant="secondary" label={t('ifta.export')} onPress={() => setSheet('export')} />
                {hasEnded && !report.filedAt && !report.estimate && (
                  <Button grows label={t('ifta.markFiled')} onPress={() => setSheet('file')} />
                )}
              </Row>
            }
            onRefresh={query.refetch}
          />
          {editedLine && <RateSheet report={report} line={editedLine} onClose={() => setEditedLine(null)} />}
          {sheet === 'export' && <IftaExportSheet report={report} onClose={() => setSheet(null)} />}
          {sheet === 'file' && <FileReturnSheet report={report} onClose={() => setSheet(null)} />}
        </>
      )}
    </QueryView>
  );
}
