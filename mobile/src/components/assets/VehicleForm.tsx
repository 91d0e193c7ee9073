import { FUEL_TYPES, hasValidCheckDigit, vehicleFieldsSchema, type VehicleFields } from '@dutyline/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { navigateBack } from '../../hooks/useDetailPane';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  ConfirmSheet,
  FormScreen,
  FormSelectField,
  FormTextField,
  JURISDICTION_OPTIONS,
  ListCard,
  showToast,
  SwitchRow,
} from '../common';

interface VehicleFormProps {
  title: string;
  defaultValues: VehicleFields;
  onSave: (fields: VehicleFields) => Promise<unknown>;
}

export function VehicleForm({ title, defaultValues, onSave }: VehicleFormProps): ReactNode {
  const { t } = useTranslation();
  const confirmedVin = useRef(defaultValues.vin);
  const [unconfirmedVin, setUnconfirmedVin] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: vehicleFieldsSchema,
    defaultValues,
    fieldByErrorCode: { unit_number_in_use: 'unitNumber', vin_in_use: 'vin' },
    async onSubmit(fields) {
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
      <ListCard>
        <SwitchRow
          title={t('vehicles.iftaQualified')}
          detail={t('vehicles.iftaQualifiedText')}
          value={form.watch('isIftaQualified') ?? true}
          onChange={(value) => form.setValue('isIftaQualified', value, { shouldDirty: true })}
        />
      </ListCard>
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
    </FormScreen>
  );
}
