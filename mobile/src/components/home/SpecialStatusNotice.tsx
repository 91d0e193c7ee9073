import { isStatusAllowed } from '@dutyline/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { StoredValue } from '../../lib/database/storedValues';
import { runInBackground } from '../../utils/logging';
import { Button, Notice } from '../common';

const SPECIAL_STATUSES = ['PC', 'YM'] as const;

/** 49 CFR 395 Appendix A 4.3.3.1.1(b): tells the driver when the carrier turns PC or YM on or off. */
export function SpecialStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const { user, company } = useAccount();
  const { logger } = useServices().adapters;
  const [knownStatuses, saveKnownStatuses] = useStoredValue(new StoredValue<string[]>(`specialStatuses.${user.id}`));
  const allowedStatuses = SPECIAL_STATUSES.filter((status) => isStatusAllowed(status, company, user));
  const acknowledgeStatuses = (): void =>
    runInBackground(logger, 'storing the allowed statuses', saveKnownStatuses(allowedStatuses));
  const saveInitialStatuses = useEffectEvent(acknowledgeStatuses);

  useEffect(() => {
    if (knownStatuses === null) saveInitialStatuses();
  }, [knownStatuses]);

  if (!knownStatuses || knownStatuses.join() === allowedStatuses.join()) return null;
  const lines = SPECIAL_STATUSES.map((status) =>
    t(allowedStatuses.includes(status) ? 'home.statusAllowed' : 'home.statusNotAllowed', { status }),
  );

  return (
    <Notice title={t('home.statusesChanged')} text={lines.join(' ')}>
      <Button variant="secondary" label={t('common.dismiss')} onPress={acknowledgeStatuses} />
    </Notice>
  );
}
