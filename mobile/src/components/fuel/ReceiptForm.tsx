import {
  amountSchema,
  convertLitresToGallons,
  FUEL_TYPES,
  gallonsSchema,
  getQuarter,
  getQuarterRange,
  hasImplausiblePrice,
  LITRES_PER_GALLON,
  parseDecimal,
  receiptFieldsSchema,
  type FuelReceipt,
} from '@dutyline/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useAllVehicleOptions, useDefaultVehicleId, useVehicle } from '../../hooks/useVehicles';
import { saveReceipt } from '../../lib/ifta/saveReceipt';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import {
  AppText,
  DeleteButton,
  FieldPair,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  JURISDICTION_OPTIONS,
  SegmentedControl,
  showToast,
} from '../common';
import { PhotoField } from '../media/PhotoField';

const QUANTITY_UNITS = ['gallons', 'litres'] as const;
type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export interface ReceiptFormProps {
  receipt?: FuelReceipt;
  /** The quarter that the screen behind it shows. */
  quarter?: string;
  /** The state of the phone's position. It is the default for a receipt of today. */
  localJurisdiction?: string;
  onClose: () => void;
}

function convertToGallons(quantity: number, unit: QuantityUnit): number {
  return unit === 'litres' ? convertLitresToGallons(quantity) : Number(quantity.toFixed(3));
}

function convertFromGallons(gallons: number, unit: QuantityUnit): number {
  return unit === 'litres' ? Number((gallons * LITRES_PER_GALLON).toFixed(2)) : gallons;
}

export function ReceiptForm({ receipt, quarter, localJurisdiction, onClose }: ReceiptFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { user } = useAccount();
  const { vehicles } = useFleet();
  const today = useToday();
  const defaultVehicle = useVehicle(useDefaultVehicleId());
  const separator = formatter.getDecimalSeparator();
  const formatInput = (value: number | undefined): string => String(value ?? '').replace('.', separator);
  const formatStoredQuantity = (unit: QuantityUnit): string =>
    formatInput(receipt && convertFromGallons(receipt.gallons, unit));
  const isPastQuarter = quarter !== undefined && quarter < getQuarter(today);

  const form = useSchemaForm({
    schema: receiptFieldsSchema.omit({ gallons: true }).extend({
      quantity: buildTypedNumberSchema(gallonsSchema.min(0.01), separator),
      unit: z.enum(QUANTITY_UNITS),
      amount: buildTypedNumberSchema(amountSchema, separator),
    }),
    defaultValues: {
      vehicleId: defaultVehicle?.id,
      fuelType: defaultVehicle?.fuelType ?? 'diesel',
      date: isPastQuarter ? '' : today,
      jurisdiction: '',
      seller: '',
      photoKey: null,
      ...receipt,
      unit: 'gallons',
      quantity: formatStoredQuantity('gallons'),
      amount: formatInput(receipt?.amount),
    },
    async onSubmit({ quantity, unit, ...fields }) {
      const isUnchanged = receipt && quantity === convertFromGallons(receipt.gallons, unit);
      const gallons = isUnchanged ? receipt.gallons : convertToGallons(quantity, unit);
      await saveReceipt(services, user.id, { ...fields, gallons }, receipt);
      const savedQuarter = getQuarter(fields.date);
      if (quarter && savedQuarter !== quarter)
        showToast(t('fuel.savedIn', { quarter: formatter.formatQuarter(savedQuarter) }));
      onClose();
    },
  });
  const { control, setValue } = form;
  const [unit, quantity, amount, date, photoKey] = form.watch(['unit', 'quantity', 'amount', 'date', 'photoKey']);

  const [isJurisdictionChosen, setIsJurisdictionChosen] = useState(receipt !== undefined);
  useEffect(() => {
    if (localJurisdiction && !isJurisdictionChosen) setValue('jurisdiction', date === today ? localJurisdiction : '');
  }, [setValue, localJurisdiction, isJurisdictionChosen, date, today]);

  // The stored quantity is converted. A typed one is the number on the pump, and only gets its unit.
  const changeUnit = (nextUnit: QuantityUnit): void => {
    if (quantity === formatStoredQuantity(unit)) setValue('quantity', formatStoredQuantity(nextUnit));
    setValue('unit', nextUnit);
  };
  const applyVehicleFuel = (vehicleId: unknown): void => {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (vehicle) setValue('fuelType', vehicle.fuelType);
  };
  const typedPurchase = {
    gallons: convertToGallons(parseDecimal(quantity, separator) ?? NaN, unit),
    amount: parseDecimal(amount, separator) ?? NaN,
  };

  return (
    <FormSheet title={t('fuel.receipt')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <SegmentedControl
        options={QUANTITY_UNITS.map((value) => ({ value, label: t(`fuel.units.${value}`) }))}
        value={unit}
        onChange={changeUnit}
      />
      <FieldPair>
        <FormTextField control={control} name="quantity" label={t(`fuel.units.${unit}`)} inputMode="decimal" />
        <FormTextField control={control} name="amount" label={t('fuel.amount')} inputMode="decimal" />
      </FieldPair>
      {hasImplausiblePrice(typedPurchase) && (
        <AppText variant="detail" color={COLOR.warning}>
          {t('imports.warnings.implausible_price')}
        </AppText>
      )}
      <FormSelectField
        control={control}
        name="jurisdiction"
        label={t('fuel.jurisdiction')}
        options={JURISDICTION_OPTIONS}
        onChange={() => setIsJurisdictionChosen(true)}
      />
      <FieldPair>
        <FormSelectField
          control={control}
          name="vehicleId"
          label={t('equipment.truck')}
          options={useAllVehicleOptions()}
          onChange={applyVehicleFuel}
        />
        <FormDateField
          control={control}
          name="date"
          label={t('fuel.date')}
          initialDate={quarter && getQuarterRange(quarter).lastDate}
        />
      </FieldPair>
      <FormTextField control={control} name="seller" label={t('fuel.seller')} autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="fuelType"
        label={t('fuel.type')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuel.types.${value}`) }))}
      />
      <PhotoField
        form={form}
        formName={`receipt ${receipt?.id ?? 'new'}`}
        photoKeys={photoKey ? [photoKey] : []}
        maxCount={1}
        onChange={([key]) => setValue('photoKey', key ?? null, { shouldDirty: true })}
      />
      {receipt && (
        <DeleteButton
          title={t('fuel.deleteTitle')}
          text={t('ifta.deleteText')}
          onDelete={() => saveReceipt(services, user.id, { ...receipt, deleted: true }, receipt).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
