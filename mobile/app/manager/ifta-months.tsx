import { csvTextSchema, iftaRoutes, joinDetails, JURISDICTION_NAMES, type MonthlySummary } from '@dutyline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  ExportButtons,
  ListRow,
  QueryView,
  RecordList,
  Row,
  ScreenLayout,
} from '../../src/components/common';
import { COLOR } from '../../src/constants/theme';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useQuarter } from '../../src/hooks/useQuarter';
import { useRequestSender, useServerQuery } from '../../src/hooks/useServerQuery';

const monthsCsvRoute = { ...iftaRoutes.listMonths, response: csvTextSchema };

export default function IftaMonthsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendRequest = useRequestSender();
  const quarter = useQuarter();
  const query = useServerQuery(iftaRoutes.listMonths, { query: { quarter } });

  const renderRow = ({ unitNumber, month, miles, gallons, mpg, jurisdictions }: MonthlySummary): ReactElement => (
    <ListRow
      title={joinDetails(t('vehicles.truck', { unitNumber }), formatter.formatDate(`${month}-01`, { month: 'long' }))}
      detail={joinDetails(formatter.formatMiles(miles), formatter.formatGallons(gallons))}
      trailing={mpg !== null && <Badge color={COLOR.accent} label={formatter.formatMpg(mpg)} />}
    >
      {jurisdictions.map((line) => (
        <Row key={line.code} wraps justify="space-between">
          <AppText variant="detail">{JURISDICTION_NAMES[line.code ?? ''] ?? t('ifta.noGps')}</AppText>
          <AppText>{joinDetails(formatter.formatMiles(line.miles), formatter.formatGallons(line.gallons))}</AppText>
        </Row>
      ))}
    </ListRow>
  );
  const footer = (
    <ExportButtons
      fileName={`IFTA-months-${quarter}`}
      downloadCsv={() => sendRequest(monthsCsvRoute, { query: { quarter, format: 'csv' } })}
    />
  );

  return (
    <ScreenLayout scrolls={false} title={t('ifta.months')} subtitle={formatter.formatQuarter(quarter)} footer={footer}>
      <QueryView query={query}>
        {({ items }) => (
          <RecordList
            items={items}
            getKey={({ vehicleId, month }) => vehicleId + month}
            renderRow={renderRow}
            emptyState={{ icon: 'receipt-outline', title: t('ifta.empty') }}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
