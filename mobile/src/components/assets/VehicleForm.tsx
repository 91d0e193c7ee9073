import {
  dateSchema,
  findArchivedAsset,
  FUEL_TYPES,
  hasValidCheckDigit,
  listAssets,
  vehicleFieldsSchema,
  type Asset,
  type VehicleFields,
} from '@dutyline/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { useFleet } from '../../hooks/useCompanyState';
import { navigateBack } from '../../hooks/useDetailPane';
import { useToday } from '../../hooks/useLogDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  ConfirmSheet,
  FormDateField,
  FormScreen,
  FormSelectField,
  FormTextField,
  JURISDICTION_OPTIONS,
  ListCard,
  showToast,
  SwitchRow,
} from '../common';
import { RestoreOfferSheet } from './RestoreOfferSheet';

interface VehicleFormProps {
  title: string;
  defaultValues: VehicleFields;
  /** False for a new truck, which has no earlier IFTA membership. */
  hasHistory?: boolean;
  onSave: (fields: VehicleFields & { iftaEffectiveFrom: string }) => Promise<unknown>;
}

export function VehicleForm({ title, defaultValues, hasHistory = false, onSave }: VehicleFormProps): ReactNode {
  const { t } = useTranslation();
  const fleet = useFleet();
  const [archivedAsset, setArchivedAsset] = useState<Asset | null>(null);
  const confirmedVin = useRef(defaultValues.vin);
  const [unconfirmedVin, setUnconfirmedVin] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: vehicleFieldsSchema.extend({ iftaEffectiveFrom: dateSchema }),
    defaultValues: { ...defaultValues, iftaEffectiveFrom: useToday() },
    fieldByErrorCode: { unit_number_in_use: 'unitNumber', vin_in_use: 'vin', vin_archived: 'vin' },
    async onSubmit(fields) {
      const archived = findArchivedAsset(listAssets(fleet), fields.vin);
      if (archived && fields.vin !== defaultValues.vin) return setArchivedAsset(archived);
      if (!hasValidCheckDigit(fields.vin) && fields.vin !== confirmedVin.current) return setUnconfirmedVin(fields.vin);
      await onSave(fields);
      showToast(t('common.saved'));
      navigateBack();
    },
  });

  const confirmVin = (vin: string): void => {
    confirmedVin.current = vin;
    void form.submission.run();
  };

  return (
    <FormScreen title={title} form={form} submitLabel={t('vehicles.save')}>
      <FormTextField
        control={form.control}
        name="unitNumber"
        label={t('vehicles.unitNumber')}
        hint={t('vehicles.unitNumberHint')}
        {...CODE_INPUT}
      />
      <FormTextField
        control={form.control}
        name="vin"
        label={t('vehicles.vin')}
        hint={t('vehicles.vinHint')}
        {...CODE_INPUT}
      />
      <FormTextField control={form.control} name="plate" label={t('vehicles.plate')} {...CODE_INPUT} />
      <FormSelectField
        control={form.control}
        name="baseJurisdiction"
        label={t('vehicles.baseJurisdiction')}
        options={JURISDICTION_OPTIONS}
      />
      <FormSelectField
        control={form.control}
        name="fuelType"
        label={t('fuel.type')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuel.types.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('vehicles.description')}
        placeholder={t('common.optional')}
      />
      <ListCard>
        <SwitchRow
          title={t('vehicles.iftaQualified')}
          detail={t('vehicles.iftaQualifiedText')}
          value={form.watch('isIftaQualified') ?? true}
          onChange={(value) => form.setValue('isIftaQualified', value, { shouldDirty: true })}
        />
      </ListCard>
      {hasHistory && form.watch('isIftaQualified') !== defaultValues.isIftaQualified && (
        <FormDateField control={form.control} name="iftaEffectiveFrom" label={t('ifta.effectiveFrom')} />
      )}
      {unconfirmedVin !== null && (
        <ConfirmSheet
          title={t('vehicles.checkVin.title')}
          text={t('vehicles.checkVin.text', { vin: unconfirmedVin })}
          confirmLabel={t('vehicles.checkVin.confirm')}
          cancelLabel={t('vehicles.checkVin.cancel')}
          onConfirm={() => confirmVin(unconfirmedVin)}
          onClose={() => setUnconfirmedVin(null)}
        />
      )}
      {archivedAsset && <RestoreOfferSheet asset={archivedAsset} onClose={() => setArchivedAsset(null)} />}
    </FormScreen>
  );
}
