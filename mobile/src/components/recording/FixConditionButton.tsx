import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionRequest } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { RecordingCondition } from '../../lib/background/recordingConditions';
import { Button, useFailureToast } from '../common';

/** One tap that meets a condition, or opens the page on which the user can. */
export function FixConditionButton({ name }: Pick<RecordingCondition, 'name'>): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { adapters, backgroundService } = useServices();
  const requestPermission = usePermissionRequest();

  async function fixCondition(): Promise<unknown> {
    if (name === 'unit') return router.push('/pair-unit');
    if (name === 'link') return router.push('/help/pairing');
    if (name === 'service') return backgroundService.setTurnedOff(false);
    const status = await adapters.permissions[name].getStatus();
    return status === 'denied' ? adapters.system.openSettings() : requestPermission(name);
  }

  return (
    <Button
      variant="secondary"
      label={t(`recording.conditions.${name}.fix`)}
      onPress={() => reportFailure(fixCondition())}
    />
  );
}
