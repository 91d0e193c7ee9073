import { profileRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMutationSender } from '../../hooks/useServerQuery';
import { ErrorNotice, ListCard, SwitchRow } from '../common';

export function MorningSummarySwitch(): ReactNode {
  const { t } = useTranslation();
  const { receivesMorningSummary = false } = useAccount().user;
  const sendMutation = useMutationSender();
  const saving = useAsyncAction((isOn: boolean) =>
    sendMutation(profileRoutes.update, { body: { receivesMorningSummary: isOn } }),
  );
  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('settings.morningSummary')}
          detail={t('settings.morningSummaryText')}
          value={receivesMorningSummary}
          disabled={saving.isRunning}
          onChange={saving.run}
        />
      </ListCard>
      <ErrorNotice error={saving.error} />
    </>
  );
}
