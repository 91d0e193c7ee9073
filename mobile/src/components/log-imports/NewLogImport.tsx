import { logImportRoutes, TIMEZONES, type LogImportPreview, type Timezone } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMutationSender, useRequestSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { pickTextFile } from '../../lib/imports/pickImportFile';
import { Button, ErrorNotice, SelectField } from '../common';
import { LogFileSheet } from './LogFileSheet';

interface Draft {
  id: string;
  text: string;
  preview: LogImportPreview;
}

/** The button that picks an output file, and the sheet that previews and saves it. */
export function NewLogImport(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { documents, createUuid } = useServices().adapters;
  const sendRequest = useRequestSender();
  const sendMutation = useMutationSender();
  const [draft, setDraft] = useState<Draft | null>(null);

  const loadPreview = async (text: string, timezone?: Timezone): Promise<void> => {
    const preview = await sendRequest(logImportRoutes.preview, { body: { text, timezone } });
    setDraft({ id: createUuid(), text, preview });
  };
  const picking = useAsyncAction(async () => {
    const text = await pickTextFile(documents);
    if (text !== null) await loadPreview(text);
  });
  const reloading = useAsyncAction(loadPreview);
  const saving = useAsyncAction(async ({ id, text, preview: { driverId, timezone } }: Draft) => {
    await sendMutation(logImportRoutes.create, { params: { id: driverId }, body: { id, text, timezone } });
    setDraft(null);
  });

  const renderSheet = (openDraft: Draft): ReactNode => {
    const { text, preview } = openDraft;
    const dayCount = preview.days.filter(({ isSkipped }) => !isSkipped).length;
    const footer = (
      <>
        <ErrorNotice error={saving.error ?? reloading.error} />
        <Button
          label={preview.driverId === user.id ? t('logImports.confirm', { count: dayCount }) : t('logImports.send')}
          disabled={dayCount === 0}
          isBusy={saving.isRunning || reloading.isRunning}
          onPress={() => saving.run(openDraft)}
        />
      </>
    );
    return (
      <LogFileSheet preview={preview} footer={footer} onClose={() => setDraft(null)}>
        <SelectField
          label={t('logImports.timezone')}
          options={TIMEZONES.map((value) => ({ value, label: t(`timezones.${value}`) }))}
          value={preview.timezone}
          onChange={(timezone) => reloading.run(text, timezone)}
        />
      </LogFileSheet>
    );
  };

  return (
    <>
      <ErrorNotice error={picking.error} />
      <Button label={t('imports.chooseFile')} isBusy={picking.isRunning} onPress={picking.run} />
      {draft && renderSheet(draft)}
    </>
  );
}
