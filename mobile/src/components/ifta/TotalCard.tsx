import { FULL_DATE, getDueDate, joinDetails, type IftaReport } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { describeFuelTotals, listReportWarnings } from '../../lib/ifta/lineText';
import { AppText, Badge, Card, Row } from '../common';

export function TotalCard({ report }: { report: IftaReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { totalTax, fuelTypes } = report.estimate ?? report;
  const dueDate = getDueDate(report.quarter);
  const isOverdue = useToday() > dueDate;
  const isCredit = totalTax !== null && totalTax < 0;

  return (
    <Card style={styles.card}>
      <Row wraps justify="space-between">
        <AppText variant="overline">
          {joinDetails(t(isCredit ? 'ifta.credit' : 'ifta.taxDue'), report.estimate && t('ifta.estimated'))}
        </AppText>
        {!report.filedAt && (
          <Badge
            color={isOverdue ? COLOR.error : COLOR.accent}
            label={t(isOverdue ? 'ifta.overdue' : 'ifta.due', { date: formatter.formatDate(dueDate, FULL_DATE) })}
          />
        )}
      </Row>
      <AppText variant={totalTax === null ? 'heading' : 'total'}>
        {totalTax === null ? t('ifta.taxMissing') : formatter.formatDollars(Math.abs(totalTax))}
      </AppText>
      {fuelTypes.map((totals) => (
        <AppText key={totals.fuelType} variant="detail">
          {describeFuelTotals(totals, { t, formatter })}
        </AppText>
      ))}
      {listReportWarnings(report, { t, formatter }).map((text) => (
        <AppText key={text} variant="detail" color={COLOR.warning}>
          {text}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
