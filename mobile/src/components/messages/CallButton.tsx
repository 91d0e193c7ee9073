import type { User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { BadgeButton, useFailureToast } from '../common';

/** Renders nothing for a driver without a phone number. */
export function CallButton({ driver: { phoneNumber } }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { system } = useServices().adapters;
  if (!phoneNumber) return null;
  return (
    <BadgeButton
      icon="call-outline"
      color={COLOR.accent}
      label={t('messages.call')}
      onPress={() => reportFailure(system.dialNumber(phoneNumber))}
    />
  );
}
