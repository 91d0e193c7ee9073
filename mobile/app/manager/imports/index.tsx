import { IMPORT_KINDS, joinDetails, tableImportRoutes, type ImportKind, type TableImport } from '@dutyline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  BadgeButton,
  ConfirmSheet,
  LinkRow,
  ListCard,
  ListRow,
  PagedRecordList,
  ScreenLayout,
  type IconName,
} from '../../../src/components/common';
import { COLOR } from '../../../src/constants/theme';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useMutationSender, usePagedServerQuery } from '../../../src/hooks/useServerQuery';

const ICON_BY_KIND: Record<ImportKind, IconName> = {
  trucks: 'bus-outline',
  trailers: 'cube-outline',
  drivers: 'people-outline',
  fuel: 'card-outline',
};

export default function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const query = usePagedServerQuery(tableImportRoutes.list, (offset) => ({ query: { offset } }));
  const [importToUndo, setImportToUndo] = useState<TableImport | null>(null);

  const header = (
    <>
      <ListCard>
        {IMPORT_KINDS.map((kind) => (
          <LinkRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={t(`imports.kinds.${kind}.title`)}
            href={`/manager/imports/${kind}`}
          />
        ))}
        <LinkRow icon="reader-outline" title={t('logImports.title')} href="/manager/log-imports" />
      </ListCard>
      <AppText variant="overline" role="heading">
        {t('imports.history')}
      </AppText>
    </>
  );
  const renderRow = (tableImport: TableImport): ReactElement => {
    const { kind, fileName, importedAt, recordCount, undoneAt, keptCount } = tableImport;
    return (
      <ListRow
        icon={ICON_BY_KIND[kind]}
        title={fileName || t(`imports.kinds.${kind}.title`)}
        detail={joinDetails(
          formatter.formatFullDateTime(importedAt),
          t('imports.rowCount', { count: recordCount }),
          keptCount > 0 && t('imports.keptCount', { keptCount }),
        )}
        trailing={
          undoneAt ? (
            <Badge label={t('imports.undone')} />
          ) : (
            <BadgeButton color={COLOR.accent} label={t('imports.undo')} onPress={() => setImportToUndo(tableImport)} />
          )
        }
      />
    );
  };

  return (
    <ScreenLayout scrolls={false} title={t('imports.title')}>
      <PagedRecordList
        header={header}
        query={query}
        getKey={({ id }) => id}
        renderRow={renderRow}
        emptyState={{ icon: 'download-outline', title: t('imports.empty') }}
      />
      {importToUndo && (
        <ConfirmSheet
          isDestructive
          title={t('imports.undoTitle')}
          text={t(`imports.kinds.${importToUndo.kind}.undoText`)}
          confirmLabel={t('imports.confirmUndo')}
          onConfirm={() => sendMutation(tableImportRoutes.undo, { params: importToUndo })}
          onClose={() => setImportToUndo(null)}
        />
      )}
    </ScreenLayout>
  );
}
