import {
  amountSchema,
  FUEL_TYPES,
  gallonsSchema,
  LITRES_PER_GALLON,
  receiptFieldsSchema,
  type FuelReceipt,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useDefaultVehicleId, useVehicle, useVehicleOptions } from '../../hooks/useVehicles';
import { saveReceipt } from '../../lib/ifta/saveReceipt';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import {
  Button,
  ConfirmSheet,
  FieldPair,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  JURISDICTION_OPTIONS,
  ListCard,
  ModalSheet,
  Notice,
  Row,
  SegmentedControl,
} from '../common';
import { PhotoField } from '../media/PhotoField';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { ReceiptRow } from './ReceiptRow';

/** Adds a receipt, or edits or deletes `receipt`. It works offline. */
export function ReceiptSheet({ receipt, onClose }: { receipt?: FuelReceipt; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const separator = useFormatter().getDecimalSeparator();
  const vehicleOptions = useVehicleOptions();
  const vehicle = useVehicle(useDefaultVehicleId());
  const [isDeleting, setIsDeleting] = useState(false);
  const formatInput = (value: number | undefined): string => String(value ?? '').replace('.', separator);

  const form = useSchemaForm({
    schema: receiptFieldsSchema.omit({ gallons: true }).extend({
      quantity: buildTypedNumberSchema(gallonsSchema.min(0.01), separator),
      unit: z.enum(['gallons', 'litres']),
      amount: buildTypedNumberSchema(amountSchema, separator),
    }),
    defaultValues: {
      vehicleId: vehicle?.id,
      fuelType: vehicle?.fuelType ?? 'diesel',
      date: useToday(),
      jurisdiction: '',
      seller: '',
      photoKey: null,
      ...receipt,
      unit: 'gallons',
      quantity: formatInput(receipt?.gallons),
      amount: formatInput(receipt?.amount),
    },
    onSubmit: ({ quantity, unit, ...fields }) =>
      saveReceipt(
        services,
        account.user.id,
        { ...fields, gallons: Number((quantity / (unit === 'litres' ? LITRES_PER_GALLON : 1)).toFixed(3)) },
        receipt,
      ).then(onClose),
  });
  const { control } = form;
  const [unit, photoKey] = form.watch(['unit', 'photoKey']);

  if (receipt?.isLocked) {
    return (
      <ModalSheet title={t('fuel.receipt')} onClose={onClose}>
        <ListCard>
          <ReceiptRow receipt={receipt} />
        </ListCard>
        {receipt.photoKey && (
          <Row>
            <PhotoThumbnail photoKey={receipt.photoKey} />
          </Row>
        )}
        <Notice icon="lock-closed-outline" text={t('errors.quarter_filed')} />
      </ModalSheet>
    );
  }

  return (
    <FormSheet title={t('fuel.receipt')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: 'gallons', label: t('fuel.units.gallons') },
          { value: 'litres', label: t('fuel.units.litres') },
        ]}
        value={unit}
        onChange={(value) => form.setValue('unit', value)}
      />
      <FieldPair>
        <FormTextField control={control} name="quantity" label={t(`fuel.units.${unit}`)} inputMode="decimal" />
        <FormTextField control={control} name="amount" label={t('fuel.amount')} inputMode="decimal" />
      </FieldPair>
      <FormSelectField
        control={control}
        name="jurisdiction"
        label={t('fuel.jurisdiction')}
        options={JURISDICTION_OPTIONS}
      />
      <FieldPair>
        <FormSelectField control={control} name="vehicleId" label={t('equipment.truck')} options={vehicleOptions} />
        <FormDateField control={control} name="date" label={t('fuel.date')} />
      </FieldPair>
      <FormTextField control={control} name="seller" label={t('fuel.seller')} autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="fuelType"
        label={t('fuel.type')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuel.types.${value}`) }))}
      />
      <PhotoField
        formName={`receipt ${receipt?.id ?? 'new'}`}
        photoKeys={photoKey ? [photoKey] : []}
        maxCount={1}
        onChange={([key]) => form.setValue('photoKey', key ?? null, { shouldDirty: true })}
      />
      {receipt && <Button variant="destructive" label={t('common.delete')} onPress={() => setIsDeleting(true)} />}
      {receipt && isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t('fuel.deleteTitle')}
          text={t('ifta.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => saveReceipt(services, account.user.id, { ...receipt, deleted: true }, receipt).then(onClose)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
