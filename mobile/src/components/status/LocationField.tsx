import { roundEventCoordinates } from '@dutyline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocationFix } from '../../adapters/types';
import { useFormatter } from '../../hooks/useFormatter';
import { FormTextField, PermissionNotice, ValueField, type FormFieldProps } from '../common';

interface LocationFieldProps {
  fixQuery: UseQueryResult<LocationFix | null>;
  isPersonal?: boolean;
}

/** Shows the GPS location of a status change or, without one, takes a typed location. */
export function LocationField<Values extends FieldValues, Output>({
  fixQuery,
  isPersonal = false,
  ...field
}: LocationFieldProps & FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: fix, isPending } = fixQuery;
  return (
    <>
      {fix ? (
        <ValueField
          label={t('status.location')}
          icon="location"
          text={formatter.formatCoordinates(roundEventCoordinates(fix, isPersonal))}
        />
      ) : (
        <FormTextField
          {...field}
          label={t('status.location')}
          placeholder={t('status.locationPlaceholder')}
          hint={t(isPending ? 'status.locating' : 'status.noFix')}
          autoCapitalize="words"
        />
      )}
      <PermissionNotice name="location" />
    </>
  );
}
