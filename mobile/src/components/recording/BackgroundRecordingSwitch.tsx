import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet, ListCard, SwitchRow, useFailureToast } from '../common';

/** Renders nothing on a phone without a paired unit. */
export function BackgroundRecordingSwitch(): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { backgroundService, engineLink } = useServices();
  const { isTurnedOff } = useStore(backgroundService.store);
  const isPaired = useStore(engineLink.store, ({ unit }) => unit !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isPaired) return null;

  return (
    <ListCard>
      <SwitchRow
        title={t('recording.conditions.service.title')}
        detail={t('recording.switchText')}
        value={!isTurnedOff}
        onChange={(isOn) => (isOn ? reportFailure(backgroundService.setTurnedOff(false)) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('recording.turnOffTitle')}
          text={t('recording.turnOffText')}
          confirmLabel={t('recording.turnOff')}
          onConfirm={() => backgroundService.setTurnedOff(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListCard>
  );
}
