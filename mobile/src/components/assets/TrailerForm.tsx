import { findArchivedAsset, listAssets, trailerFieldsSchema, type Asset, type TrailerFields } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { useFleet } from '../../hooks/useCompanyState';
import { navigateBack } from '../../hooks/useDetailPane';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormScreen, FormTextField, showToast } from '../common';
import { RestoreOfferSheet } from './RestoreOfferSheet';

interface TrailerFormProps {
  title: string;
  defaultValues: TrailerFields;
  onSave: (fields: TrailerFields) => Promise<unknown>;
}

export function TrailerForm({ title, defaultValues, onSave }: TrailerFormProps): ReactNode {
  const { t } = useTranslation();
  const fleet = useFleet();
  const [archivedAsset, setArchivedAsset] = useState<Asset | null>(null);
  const form = useSchemaForm({
    schema: trailerFieldsSchema,
    defaultValues,
    fieldByErrorCode: { unit_number_in_use: 'unitNumber', vin_in_use: 'vin', vin_archived: 'vin' },
    async onSubmit(fields) {
      const archived = findArchivedAsset(listAssets(fleet), fields.vin);
      if (archived && fields.vin !== defaultValues.vin) return setArchivedAsset(archived);
      await onSave(fields);
      showToast(t('common.saved'));
      navigateBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')}>
      <FormTextField control={control} name="unitNumber" label={t('trailers.number')} {...CODE_INPUT} />
      <FormTextField
        control={control}
        name="vin"
        label={t('vehicles.vin')}
        placeholder={t('common.optional')}
        {...CODE_INPUT}
      />
      <FormTextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        placeholder={t('common.optional')}
        {...CODE_INPUT}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('vehicles.description')}
        placeholder={t('common.optional')}
      />
      {archivedAsset && <RestoreOfferSheet asset={archivedAsset} onClose={() => setArchivedAsset(null)} />}
    </FormScreen>
  );
}
