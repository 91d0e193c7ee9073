import { FULL_DATE, joinLines, listDistinctTexts, logImportRoutes, type LogImport } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { Badge, ListRow, PagedRecordList, ScreenLayout } from '../common';
import { LogImportSheet } from './LogImportSheet';
import { NewLogImport } from './NewLogImport';

const STATE_COLORS: Partial<Record<LogImport['state'], string>> = { pending: COLOR.warning, accepted: COLOR.success };

/** Lists the imports of one driver or, without `driverId`, of the company. */
export function LogImportsPage({ driverId }: { driverId?: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const query = usePagedServerQuery(logImportRoutes.list, (offset) => ({ query: { driverId, offset } }));
  const [openId, setOpenId] = useState<string | null>(null);
  const openImport = query.data?.find(({ id }) => id === openId);

  const describeDates = ({ days }: LogImport): string => {
    const outerDays = [...days.slice(0, 1), ...days.slice(-1)];
    return listDistinctTexts(outerDays.map(({ date }) => formatter.formatDate(date, FULL_DATE))).join(' – ');
  };

  return (
    <ScreenLayout scrolls={false} title={t('logImports.title')} footer={<NewLogImport />}>
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(logImport) => (
          <ListRow
            title={getDriverName(logImport.driverId)}
            detail={joinLines(describeDates(logImport), t('editRequests.from', { name: logImport.authorName }))}
            trailing={<Badge color={STATE_COLORS[logImport.state]} label={t(`logImports.states.${logImport.state}`)} />}
            onPress={() => setOpenId(logImport.id)}
          />
        )}
        emptyState={{ icon: 'reader-outline', title: t('imports.empty'), text: t('logImports.text') }}
      />
      {openImport && <LogImportSheet logImport={openImport} onClose={() => setOpenId(null)} />}
    </ScreenLayout>
  );
}
