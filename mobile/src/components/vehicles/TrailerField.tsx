import { blocksDriving, joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT } from '../../constants/inputProps';
import { COLOR } from '../../constants/theme';
import { useFleet } from '../../hooks/useCompanyState';
import { FormTextField, IconButton, OptionSheet, type FormFieldProps } from '../common';

/** Takes typed trailer numbers, or one of the fleet's from a list. It works offline. */
export function TrailerField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { trailers, defects } = useFleet();
  const { field } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const unsafeIds = new Set(defects.filter(blocksDriving).map(({ vehicleId }) => vehicleId));
  const options = trailers
    .filter(({ deleted }) => !deleted)
    .map(({ id, unitNumber, description }) => ({
      value: unitNumber,
      label: t('equipment.trailer', { trailerNumbers: unitNumber }),
      detail: joinDetails(unsafeIds.has(id) && t('dvir.unsafe'), description),
    }));
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={t('equipment.trailers')}
        hint={t('equipment.trailersHint')}
        trailing={
          options.length > 0 && (
            <IconButton
              icon="list"
              color={COLOR.accent}
              label={t('trailers.choose')}
              onPress={() => setIsChoosing(true)}
            />
          )
        }
        {...CODE_INPUT}
      />
      {isChoosing && (
        <OptionSheet
          label={t('trailers.choose')}
          options={[{ value: '', label: t('trailers.none') }, ...options]}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
