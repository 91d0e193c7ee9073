import { canDrive, type Role } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../constants/inputProps';
import { Column, FormSelectField, FormTextField, JURISDICTION_OPTIONS, Row } from '../common';

export const EMPTY_NEW_USER = { firstName: '', lastName: '', email: '', password: '' };

interface UserFieldsProps {
  role: Role;
  /** The path of the user within the enclosing FormProvider's values. */
  namePrefix?: string;
}

export function IdentityFields({ role, namePrefix = '' }: UserFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column grows>
          <FormTextField
            control={control}
            name={`${namePrefix}firstName`}
            label={t('auth.firstName')}
            autoComplete="given-name"
          />
        </Column>
        <Column grows>
          <FormTextField
            control={control}
            name={`${namePrefix}lastName`}
            label={t('auth.lastName')}
            autoComplete="family-name"
          />
        </Column>
      </Row>
      {canDrive(role) && (
        <>
          <FormTextField
            control={control}
            name={`${namePrefix}licenseNumber`}
            label={t('auth.licenseNumber')}
            {...CODE_INPUT}
          />
          <FormSelectField
            control={control}
            name={`${namePrefix}licenseState`}
            label={t('auth.licenseState')}
            options={JURISDICTION_OPTIONS}
          />
        </>
      )}
    </>
  );
}

export function NewUserFields({ role, namePrefix = '' }: UserFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <>
      <IdentityFields role={role} namePrefix={namePrefix} />
      <FormTextField control={control} name={`${namePrefix}email`} label={t('auth.email')} {...EMAIL_INPUT} />
      <FormTextField
        control={control}
        name={`${namePrefix}password`}
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        {...NEW_PASSWORD_INPUT}
      />
    </>
  );
}
