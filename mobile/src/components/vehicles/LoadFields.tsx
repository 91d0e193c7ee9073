import type { Equipment } from '@dutyline/core';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { FormTextField } from '../common';
import { TrailerField } from './TrailerField';

type Load = Omit<Equipment, 'vehicleId'>;

export function LoadFields<Values extends Load, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TrailerField control={control} name={'trailerNumbers' as FieldPath<Values>} />
      <FormTextField
        control={control}
        name={'shippingDocument' as FieldPath<Values>}
        label={t('equipment.shippingDocument')}
        hint={t('equipment.shippingDocumentHint')}
        {...CODE_INPUT}
      />
    </>
  );
}
