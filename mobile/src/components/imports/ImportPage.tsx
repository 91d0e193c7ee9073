import type { ImportKind } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { pickTableFile, type PickedTableFile } from '../../lib/imports/pickImportFile';
import { Button, EmptyState, ErrorNotice, ScreenLayout, useFailureToast } from '../common';
import { ImportPreviewPage } from './ImportPreviewPage';

const TEMPLATE_HEADERS: Record<ImportKind, string> = {
  trucks: 'Unit,VIN,Plate,Base state,Fuel type,IFTA,Year,Make',
  trailers: 'Trailer,VIN,Plate,Year,Make',
  drivers: 'First name,Last name,E-mail,License number,License state,Language',
  fuel: 'Date,Unit,State,Gallons,Amount,Fuel type,Seller,Invoice',
};

export function ImportPage({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { documents, createUuid } = useServices().adapters;
  const [file, setFile] = useState<(PickedTableFile & { id: string }) | null>(null);
  const picking = useAsyncAction(async () => {
    const pickedFile = await pickTableFile(documents);
    if (pickedFile) setFile({ ...pickedFile, id: createUuid() });
  });

  const filePicker = (
    <>
      <ErrorNotice error={picking.error} />
      <Button
        variant={file ? 'link' : 'primary'}
        label={t('imports.chooseFile')}
        isBusy={picking.isRunning}
        onPress={picking.run}
      />
    </>
  );
  if (file) return <ImportPreviewPage key={file.id} kind={kind} file={file} filePicker={filePicker} />;

  const shareTemplate = (): void =>
    reportFailure(documents.shareCsv(`Dutyline-${kind}-template.csv`, `${TEMPLATE_HEADERS[kind]}\r\n`));
  return (
    <ScreenLayout title={t(`imports.kinds.${kind}.title`)} footer={filePicker}>
      <EmptyState
        icon="grid-outline"
        title={t(`imports.kinds.${kind}.text`)}
        text={t('imports.text')}
        action={{ variant: 'link', label: t('imports.template'), onPress: shareTemplate }}
      />
    </ScreenLayout>
  );
}
