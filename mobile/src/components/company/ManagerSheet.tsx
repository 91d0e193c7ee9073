import { getFullName, type User } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText, Button, ErrorNotice, ModalSheet } from '../common';
import { ActivationButton } from '../drivers/ActivationButton';
import { useSettingsSender } from '../drivers/useSettingsSender';
import { AccessLevelField } from '../invites/AccessLevelField';

export function ManagerSheet({ manager, onClose }: { manager: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const update = useAsyncAction(useSettingsSender(manager));
  const name = getFullName(manager);
  const openActivity = (): void => {
    onClose();
    router.push({ pathname: '/account-activity', params: { userId: manager.id, name } });
  };
  return (
    <ModalSheet title={name} onClose={onClose}>
      {manager.role === 'manager' && (
        <>
          <AccessLevelField value={manager.accessLevel} onChange={(accessLevel) => update.run({ accessLevel })} />
          <AppText variant="detail">{t('access.revocationText')}</AppText>
        </>
      )}
      <ErrorNotice error={update.error} />
      <Button variant="secondary" label={t('activity.title')} onPress={openActivity} />
      <ActivationButton user={manager} />
    </ModalSheet>
  );
}
