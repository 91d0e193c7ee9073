import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { Button } from './Button';
import { Notice } from './Notice';
import { useFailureToast } from './Toasts';

/** Explains a permission before the system asks, and gives the steps after a denial. Renders nothing once granted. */
export function PermissionNotice({
  name,
}: {
  name: 'bluetooth' | 'location' | 'notifications' | 'exactAlarms';
}): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { adapters } = useServices();
  const { status, requestPermission } = usePermission(name);

  if (status === 'undetermined') {
    return (
      <Notice text={t(`permissions.${name}.reason`)}>
        <Button
          variant="secondary"
          label={t(`permissions.${name}.allow`)}
          onPress={() => reportFailure(requestPermission())}
        />
      </Notice>
    );
  }
  if (status === 'denied') {
    return (
      <Notice tone="warning" text={t(`permissions.${name}.denied`)}>
        <Button
          variant="secondary"
          label={t('permissions.openSettings')}
          onPress={() => reportFailure(adapters.system.openSettings())}
        />
      </Notice>
    );
  }
  return null;
}
