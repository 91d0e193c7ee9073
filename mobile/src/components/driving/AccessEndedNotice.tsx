import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { Notice } from '../common';

/** Tells a driver that their session or their unit's pairing ends after the present drive. */
export function AccessEndedNotice(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const endedSession = useSessionState().endedSessions.find(({ userId }) => userId === user.id);
  const isUnitRevoked = useStore(useServices().engineLink.store, ({ unit }) => unit?.isRevoked);

  const renderNotice = (reason: 'expired' | 'deactivated' | 'unpaired'): ReactNode => (
    <Notice tone="warning" title={t(`driving.${reason}.title`)} text={t(`driving.${reason}.text`)} />
  );
  if (endedSession) return renderNotice(endedSession.isDeactivated ? 'deactivated' : 'expired');
  return isUnitRevoked ? renderNotice('unpaired') : null;
}
