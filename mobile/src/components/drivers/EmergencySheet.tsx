import { dateSchema, emergencySchema, getDayInterval, toTimestamp, type User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimezone } from '../../hooks/useLogSettings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AppText, FormDateField, FormSheet, FormTextField } from '../common';
import { useSettingsSender } from './useSettingsSender';

const schema = emergencySchema.pick({ reference: true }).extend({ lastDate: dateSchema });

export function EmergencySheet({ driver, onClose }: { driver: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const saveSettings = useSettingsSender(driver);
  const form = useSchemaForm({
    schema,
    defaultValues: { reference: '', lastDate: '' },
    fieldByErrorCode: { invalid_emergency_end: 'lastDate' },
    async onSubmit({ reference, lastDate }) {
      await saveSettings({ emergency: { reference, endAt: toTimestamp(getDayInterval(lastDate, timezone).endMs) } });
      onClose();
    },
  });
  return (
    <FormSheet title={t('exemptions.EMERGENCY.title')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <AppText>{t('exemptions.declarationText')}</AppText>
      <FormTextField control={form.control} name="reference" label={t('exemptions.declaration')} />
      <FormDateField control={form.control} name="lastDate" label={t('exemptions.lastDate')} allowsFuture />
    </FormSheet>
  );
}
