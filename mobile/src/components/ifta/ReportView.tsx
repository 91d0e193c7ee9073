import {
  countFilingProblems,
  getQuarter,
  iftaRoutes,
  type IftaDifference,
  type IftaLine,
  type IftaReport,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { describeFuelTotals, describeLineName } from '../../lib/ifta/lineText';
import { joinDetails } from '../../utils/formatters';
import { AppText, Button, Card, ConfirmSheet, LinkRow, ListCard, Notice, QueryView, RecordList, Row } from '../common';
import { IftaExportSheet } from './IftaExportSheet';
import { JurisdictionRow } from './JurisdictionRow';
import { RateSheet } from './RateSheet';

function ReportHeader({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { quarter, totalTax, fuelTypes, filedAt, differences, jurisdictions } = report;
  const problemCount = filedAt ? 0 : countFilingProblems(report);
  const describeDifference = (line: IftaDifference): string =>
    `${describeLineName(t, line)}: ${joinDetails(t('format.miles', { value: formatter.formatSigned(line.miles) }), t('format.gallons', { value: formatter.formatSigned(line.purchasedGallons) }), formatter.formatDollars(line.taxDue))}`;

  return (
    <>
      {fuelTypes.length > 0 && (
        <Card style={styles.total}>
          <AppText variant="overline">{t(totalTax !== null && totalTax < 0 ? 'ifta.credit' : 'ifta.taxDue')}</AppText>
          <AppText variant={totalTax === null ? 'heading' : 'total'}>
            {totalTax === null ? t('ifta.taxMissing') : formatter.formatDollars(Math.abs(totalTax))}
          </AppText>
          {fuelTypes.map((totals) => (
            <AppText key={totals.fuelType} variant="detail">
              {describeFuelTotals(totals, { t, formatter })}
            </AppText>
          ))}
          {fuelTypes.some(({ mpg }) => mpg === null) && (
            <AppText variant="detail" color={COLOR.warning}>
              {t('ifta.noMpg')}
            </AppText>
          )}
          {jurisdictions.some(({ rate }) => rate?.isProvisional) && (
            <AppText variant="detail" color={COLOR.warning}>
              {t('ifta.provisionalText')}
            </AppText>
          )}
        </Card>
      )}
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
      </ListCard>
    </>
  );
}

export function ReportView({ quarter }: { quarter: string }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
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
            items={report.jurisdictions}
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
                {hasEnded && !report.filedAt && (
                  <Button grows label={t('ifta.markFiled')} onPress={() => setSheet('file')} />
                )}
              </Row>
            }
            onRefresh={query.refetch}
          />
          {editedLine && <RateSheet quarter={quarter} line={editedLine} onClose={() => setEditedLine(null)} />}
          {sheet === 'export' && <IftaExportSheet report={report} onClose={() => setSheet(null)} />}
          {sheet === 'file' && (
            <ConfirmSheet
              title={t('ifta.markFiled')}
              text={t('ifta.fileText')}
              confirmLabel={t('ifta.confirmFile')}
              onConfirm={() => sendMutation(iftaRoutes.file, { body: { quarter } })}
              onClose={() => setSheet(null)}
            >
              {countFilingProblems(report) > 0 && (
                <Notice tone="warning" text={t('ifta.problemCount', { count: countFilingProblems(report) })} />
              )}
            </ConfirmSheet>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ total: { gap: SPACING.xs } });
