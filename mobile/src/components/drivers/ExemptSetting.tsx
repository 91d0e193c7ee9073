import { annotationSchema, type User } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText, ErrorNotice, ListCard, NoteSheet, SwitchRow } from '../common';
import { useSettingsSender } from './useSettingsSender';

const REASON_PRESETS = ['oldEngine', 'driveaway'] as const;

export function ExemptSetting({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSettingsSender(driver);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const saveReason = (exemptReason: string | null): Promise<unknown> =>
    saveSettings({ exemptFlag: exemptReason !== null, exemptReason });
  const removal = useAsyncAction(() => saveReason(null));

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('exempt.title')}
          detail={driver.exemptReason ?? undefined}
          value={driver.exemptFlag}
          onChange={(isExempt) => (isExempt ? setIsAskingReason(true) : removal.run())}
        />
      </ListCard>
      <ErrorNotice error={removal.error} />
      {isAskingReason && (
        <NoteSheet
          title={t('exempt.title')}
          label={t('exempt.reason')}
          submitLabel={t('common.save')}
          noteSchema={annotationSchema}
          presets={REASON_PRESETS.map((preset) => t(`exempt.presets.${preset}`))}
          onSubmit={saveReason}
          onClose={() => setIsAskingReason(false)}
        >
          <AppText>{t('exempt.managerText')}</AppText>
        </NoteSheet>
      )}
    </>
  );
}
