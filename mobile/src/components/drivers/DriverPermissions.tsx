import type { User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ErrorNotice, ListCard, SwitchRow } from '../common';
import { useSettingsSender } from './useSettingsSender';

export const SPECIAL_STATUS_SETTINGS = ['allowsPersonalConveyance', 'allowsYardMoves'] as const;

export function DriverPermissions({ driver }: { driver: User }): ReactNode {
  const { t } = useTranslation();
  const { company } = useAccount();
  const update = useAsyncAction(useSettingsSender(driver));
  return (
    <>
      <ListCard title={t('company.specialStatuses')}>
        {SPECIAL_STATUS_SETTINGS.map((setting) => (
          <SwitchRow
            key={setting}
            title={t(`company.${setting}.title`)}
            detail={company[setting] ? undefined : t('drivers.offForCompany')}
            value={company[setting] && driver[setting]}
            disabled={!company[setting] || update.isRunning}
            onChange={(value) => update.run({ [setting]: value })}
          />
        ))}
      </ListCard>
      <ErrorNotice error={update.error} />
    </>
  );
}
