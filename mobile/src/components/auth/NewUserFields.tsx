import { canDrive, newDriverSchema, type NewUser, type Role } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT, PIN_INPUT } from '../../constants/inputProps';
import type { AppServices } from '../../lib/appServices';
import { hashPin, pinSchema } from '../../lib/pin/pinHash';
import { FieldPair, FormSelectField, FormTextField, JURISDICTION_OPTIONS } from '../common';

export const EMPTY_NEW_USER = { firstName: '', lastName: '', email: '', password: '', pin: '' };
export const newDriverFormSchema = newDriverSchema.extend({ pin: pinSchema });

/** Converts the form's user to the request's: the PIN as a hash, and the app's language. */
export async function buildNewUserBody<Fields extends NewUser>(
  { adapters, i18n }: AppServices,
  fields: Fields & { pin?: string },
): Promise<Fields> {
  return {
    ...fields,
    pin: undefined,
    inspectionPin: fields.pin && (await hashPin(fields.pin, adapters.createUuid())),
    language: i18n.language,
  };
}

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
      <FieldPair>
        <FormTextField
          control={control}
          name={`${namePrefix}firstName`}
          label={t('auth.firstName')}
          autoComplete="given-name"
        />
        <FormTextField
          control={control}
          name={`${namePrefix}lastName`}
          label={t('auth.lastName')}
          autoComplete="family-name"
        />
      </FieldPair>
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

export function CredentialFields({ role, namePrefix = '' }: UserFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <>
      <FormTextField
        control={control}
        name={`${namePrefix}password`}
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        {...NEW_PASSWORD_INPUT}
      />
      {canDrive(role) && (
        <FormTextField
          control={control}
          name={`${namePrefix}pin`}
          label={t('pin.label')}
          hint={t('pin.hint')}
          {...PIN_INPUT}
        />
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
      <CredentialFields role={role} namePrefix={namePrefix} />
    </>
  );
}
