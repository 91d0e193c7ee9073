import { PRODUCT_USES, type SkipReason } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllVehicleOptions } from '../../hooks/useVehicles';
import { JURISDICTION_OPTIONS, SelectField } from '../common';
import type { ImportQuestionProps } from './types';

/** Answering them brings up the next ones. */
const MAX_OPEN_PRODUCT_QUESTIONS = 8;

/** Asks for what the file leaves open. A question stays after its answer, so that the answer can be changed. */
export function ImportQuestions({
  preview: { skippedRows, unknownProducts, sheetNames },
  options,
  onChange,
}: ImportQuestionProps): ReactNode {
  const { t } = useTranslation();
  const vehicleOptions = useAllVehicleOptions();
  const isAsked = (reason: SkipReason, answer: string | undefined): boolean =>
    answer !== undefined || skippedRows.some((row) => row.reason === reason);
  const productOptions = PRODUCT_USES.map((value) => ({
    value,
    label: value === 'truckFuel' || value === 'notFuel' ? t(`imports.${value}`) : t(`fuel.types.${value}`),
  }));
  const openProducts = unknownProducts.filter(({ use }) => !use).slice(0, MAX_OPEN_PRODUCT_QUESTIONS);
  const askedProducts = unknownProducts.filter((product) => product.use || openProducts.includes(product));

  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          hint={t('imports.sheetText')}
          options={sheetNames.map((value) => ({ value, label: value }))}
          value={sheetNames[0]}
          onChange={(sheetName) => onChange({ sheetName, columns: {} })}
        />
      )}
      {isAsked('missing_unit', options.defaultVehicleId) && (
        <SelectField
          label={t('imports.defaultTruck')}
          options={vehicleOptions}
          value={options.defaultVehicleId}
          onChange={(defaultVehicleId) => onChange({ defaultVehicleId })}
        />
      )}
      {isAsked('missing_jurisdiction', options.defaultJurisdiction) && (
        <SelectField
          label={t('vehicles.baseJurisdiction')}
          options={JURISDICTION_OPTIONS}
          value={options.defaultJurisdiction}
          onChange={(defaultJurisdiction) => onChange({ defaultJurisdiction })}
        />
      )}
      {isAsked('ambiguous_date', options.dateOrder) && (
        <SelectField
          label={t('imports.dateOrder')}
          options={(['monthFirst', 'dayFirst'] as const).map((value) => ({ value, label: t(`imports.${value}`) }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {isAsked('missing_quantity_unit', options.quantityUnit) && (
        <SelectField
          label={t('imports.foreignUnit')}
          options={(['litres', 'gallons'] as const).map((value) => ({ value, label: t(`fuel.units.${value}`) }))}
          value={options.quantityUnit}
          onChange={(quantityUnit) => onChange({ quantityUnit })}
        />
      )}
      {askedProducts.map(({ text, use }) => (
        <SelectField
          key={text}
          label={t('imports.productQuestion', { product: text })}
          options={productOptions}
          value={use}
          onChange={(answer) => onChange({ products: { ...options.products, [text]: answer } })}
        />
      ))}
    </>
  );
}
