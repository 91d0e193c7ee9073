import { companyRoutes, companySettingsSchema, INSPECTION_REQUIREMENTS } from '@dutyline/core';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  AppText,
  FormScreen,
  FormSelectField,
  FormTextField,
  ListCard,
  showToast,
  SwitchRow,
} from '../../src/components/common';
import { CompanyFields } from '../../src/components/company/CompanyFields';
import { SPECIAL_STATUS_SETTINGS } from '../../src/components/drivers/DriverPermissions';
import { useAccount } from '../../src/hooks/useAccount';
import { useConcurrentEdit } from '../../src/hooks/useConcurrentEdit';
import { navigateBack } from '../../src/hooks/useDetailPane';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useMutationSender } from '../../src/hooks/useServerQuery';
import { buildTypedNumberSchema } from '../../src/utils/typedNumbers';

export default function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useAccount();
  const sendMutation = useMutationSender();
  const saveEdit = useConcurrentEdit<z.infer<typeof companySettingsSchema>>(company);
  const form = useSchemaForm({
    schema: companySettingsSchema.extend({
      maxPersonalMiles: buildTypedNumberSchema(companySettingsSchema.shape.maxPersonalMiles),
    }),
    defaultValues: { ...company, maxPersonalMiles: String(company.maxPersonalMiles) },
    async onSubmit(settings) {
      await saveEdit(settings, (body) => sendMutation(companyRoutes.update, { body }));
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  return (
    <FormScreen title={t('company.settings')} form={form} submitLabel={t('common.save')}>
      <FormProvider {...form}>
        <CompanyFields lockedTimezone={company.isTimezoneLocked ? company.timezone : undefined} />
      </FormProvider>
      <ListCard title={t('company.specialStatuses')}>
        {SPECIAL_STATUS_SETTINGS.map((setting) => (
          <SwitchRow
            key={setting}
            title={t(`company.${setting}.title`)}
            detail={t(`company.${setting}.detail`)}
            value={form.watch(setting)}
            onChange={(value) => form.setValue(setting, value, { shouldDirty: true })}
          />
        ))}
      </ListCard>
      <AppText variant="detail">{t('company.specialStatusesHint')}</AppText>
      {(form.watch('allowsPersonalConveyance') || form.hasInvalidFields) && (
        <FormTextField
          control={form.control}
          name="maxPersonalMiles"
          label={t('company.maxPersonalMiles')}
          hint={t('company.worklistHint')}
          inputMode="numeric"
        />
      )}
      <FormSelectField
        control={form.control}
        name="requiredInspections"
        label={t('company.requiredInspections')}
        hint={t('company.inspectionsHint')}
        options={INSPECTION_REQUIREMENTS.map((value) => ({ value, label: t(`company.inspections.${value}`) }))}
      />
    </FormScreen>
  );
}
