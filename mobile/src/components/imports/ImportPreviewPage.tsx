import { tableImportRoutes, type ImportKind, type ImportOptions, type ImportPreview } from '@dutyline/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { navigateBack } from '../../hooks/useDetailPane';
import { useMutationSender, useRequestSender } from '../../hooks/useServerQuery';
import type { PickedTableFile } from '../../lib/imports/pickImportFile';
import { getRefusalCode } from '../../utils/errorText';
import { AppText, Button, ErrorNotice, Notice, QueryView, RecordList, ScreenLayout, showToast } from '../common';
import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';
import { listFlaggedRows, orderPreviewRows, ReadyPreviewRow, SkippedPreviewRow } from './PreviewRow';

interface ImportPreviewPageProps {
  kind: ImportKind;
  /** Its id becomes that of the import. */
  file: PickedTableFile & { id: string };
  /** The controls that pick another file. */
  filePicker: ReactNode;
}

export function ImportPreviewPage({ kind, file, filePicker }: ImportPreviewPageProps): ReactNode {
  const { t } = useTranslation();
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const [options, setOptions] = useState<ImportOptions>({ columns: {}, products: {} });
  const query = useQuery({
    queryKey: ['importPreview', file.id, options],
    queryFn: () => sendRequest(tableImportRoutes.preview, { body: { kind, base64: file.base64, options } }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const rowCount = query.data?.rows.length ?? 0;

  const saving = useAsyncAction(async () => {
    try {
      await sendMutation(tableImportRoutes.create, { body: { ...file, kind, options, expectedRowCount: rowCount } });
    } catch (error) {
      if (getRefusalCode(error) === 'import_outdated') await query.refetch();
      throw error;
    }
    showToast(t(`imports.kinds.${kind}.saved`));
    navigateBack();
  });

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      {rowCount > 0 && (
        <Button
          label={t(`imports.kinds.${kind}.confirm`, { count: rowCount })}
          isBusy={saving.isRunning || query.isFetching}
          onPress={saving.run}
        />
      )}
      {filePicker}
    </>
  );
  const renderHeader = (preview: ImportPreview): ReactNode => {
    const flaggedCount = listFlaggedRows(preview).length;
    const questionProps = {
      kind,
      preview,
      options,
      onChange: (changes: Partial<ImportOptions>) => setOptions({ ...options, ...changes }),
    };
    return (
      <>
        {preview.missingFields.length === 0 && (
          <AppText variant="emphasis">
            {t('imports.summary', { readyCount: rowCount, skippedCount: preview.skippedRows.length })}
          </AppText>
        )}
        {flaggedCount > 0 && <Notice tone="warning" text={t('imports.flaggedRows', { flaggedCount })} />}
        <ImportQuestions {...questionProps} />
        {preview.columns.length > 0 && <ColumnList {...questionProps} />}
      </>
    );
  };

  return (
    <ScreenLayout scrolls={false} title={t(`imports.kinds.${kind}.title`)} subtitle={file.fileName} footer={footer}>
      <QueryView query={query}>
        {(preview) => (
          <RecordList
            header={renderHeader(preview)}
            items={orderPreviewRows(preview)}
            getKey={({ lineNumber }) => String(lineNumber)}
            renderRow={(row) => ('reason' in row ? <SkippedPreviewRow row={row} /> : <ReadyPreviewRow row={row} />)}
            emptyState={{ icon: 'grid-outline', title: t('imports.noRows') }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
