import { receiptRoutes, type ImportOptions, type ImportResult, type SkipReason } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  ErrorNotice,
  ListRow,
  RecordList,
  ScreenLayout,
  SelectField,
  showToast,
  useFailureToast,
} from '../../src/components/common';
import { ReceiptRow } from '../../src/components/fuel/ReceiptRow';
import { COLOR } from '../../src/constants/theme';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useMutationSender, useRequestSender } from '../../src/hooks/useServerQuery';
import { useServices } from '../../src/hooks/useServices';
import { useVehicleOptions } from '../../src/hooks/useVehicles';
import { pickCsvText } from '../../src/lib/ifta/pickCsvText';

const TEMPLATE_TEXT = 'Date,Unit,State,Gallons,Amount,Fuel type,Seller,Invoice\r\n';

type ImportSource = ImportOptions & { text: string };

export default function FuelImportScreen(): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { documents } = useServices().adapters;
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const vehicleOptions = useVehicleOptions();
  const [preview, setPreview] = useState<(ImportResult & { source: ImportSource }) | null>(null);

  const previewing = useAsyncAction(async (changedSource?: ImportSource) => {
    const text = changedSource?.text ?? (await pickCsvText(documents));
    if (text === null) return;
    const source = { ...changedSource, text };
    setPreview({ source, ...(await sendRequest(receiptRoutes.import, { body: { ...source, isPreview: true } })) });
  });
  const importing = useAsyncAction(async (source: ImportSource) => {
    await sendMutation(receiptRoutes.import, { body: { ...source, isPreview: false } });
    showToast(t('common.saved'));
    navigateBack();
  });

  const footer = (
    <>
      <ErrorNotice error={previewing.error ?? importing.error} />
      {preview && preview.receipts.length > 0 && (
        <Button
          label={t('fuel.import.confirm', { count: preview.receipts.length })}
          isBusy={importing.isRunning}
          onPress={() => importing.run(preview.source)}
        />
      )}
      <Button
        variant={preview ? 'secondary' : 'primary'}
        label={t('fuel.import.chooseFile')}
        isBusy={previewing.isRunning}
        onPress={() => previewing.run()}
      />
    </>
  );

  if (!preview) {
    return (
      <ScreenLayout title={t('fuel.import.title')} footer={footer}>
        <EmptyState
          icon="card-outline"
          title={t('fuel.import.formats')}
          text={t('fuel.import.text')}
          action={{
            variant: 'link',
            label: t('fuel.import.template'),
            onPress: () => reportFailure(documents.shareCsv('Dutyline-fuel-template.csv', TEMPLATE_TEXT)),
          }}
        />
      </ScreenLayout>
    );
  }

  const { source, receipts, skippedRows } = preview;
  const hasReason = (reason: SkipReason): boolean => skippedRows.some((row) => row.reason === reason);
  const header = (
    <>
      {(hasReason('missing_unit') || source.defaultVehicleId) && (
        <SelectField
          label={t('fuel.import.defaultTruck')}
          options={vehicleOptions}
          value={source.defaultVehicleId}
          onChange={(defaultVehicleId) => previewing.run({ ...source, defaultVehicleId })}
        />
      )}
      {(hasReason('ambiguous_date') || source.dateOrder) && (
        <SelectField
          label={t('fuel.import.dateOrder')}
          options={(['monthFirst', 'dayFirst'] as const).map((value) => ({ value, label: t(`fuel.import.${value}`) }))}
          value={source.dateOrder}
          onChange={(dateOrder) => previewing.run({ ...source, dateOrder })}
        />
      )}
      <AppText variant="overline">
        {t('fuel.import.summary', { readyCount: receipts.length, skippedCount: skippedRows.length })}
      </AppText>
    </>
  );

  return (
    <ScreenLayout scrolls={false} title={t('fuel.import.title')} footer={footer}>
      <RecordList
        header={header}
        items={[...[...skippedRows, ...receipts].entries()]}
        getKey={([index]) => String(index)}
        renderRow={([, row]) =>
          'reason' in row ? (
            <ListRow
              icon="remove-circle-outline"
              iconColor={COLOR.warning}
              title={t('fuel.import.skippedLine', { lineNumber: row.lineNumber })}
              detail={t(`fuel.import.reasons.${row.reason}`)}
            />
          ) : (
            <ReceiptRow receipt={row} />
          )
        }
        emptyState={{ icon: 'card-outline', title: t('fuel.import.noRows') }}
      />
    </ScreenLayout>
  );
}
