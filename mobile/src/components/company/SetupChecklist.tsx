import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFleet } from '../../hooks/useCompanyState';
import { useActiveVehicles } from '../../hooks/useVehicles';
import { EmptyState, LinkRow, ListCard, ListRow, Notice } from '../common';
import { NewInviteSheet } from '../invites/NewInviteSheet';

interface SetupStep {
  name: 'vehicle' | 'driver' | 'unit';
  isDone: boolean;
}

export function useSetupSteps(): SetupStep[] {
  const { drivers, devices } = useFleet();
  return [
    { name: 'vehicle', isDone: useActiveVehicles().length > 0 },
    { name: 'driver', isDone: drivers.length > 0 },
    { name: 'unit', isDone: devices.some(({ type }) => type === 'eld') },
  ];
}

export function SetupChecklist({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useAccount().user.role === 'owner';
  const [isInviting, setIsInviting] = useState(false);
  const actions = {
    vehicle: () => router.push('/manager/vehicles/new'),
    driver: () => setIsInviting(true),
    unit: () => router.push('/pair-unit'),
  };

  return (
    <>
      <EmptyState icon="map-outline" title={t('setup.title')} text={t('setup.text')} />
      <ListCard>
        {steps
          .filter(({ name }) => !isOwner || name !== 'driver')
          .map(({ name, isDone }) => (
            <ListRow
              key={name}
              icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              iconColor={isDone ? COLOR.success : COLOR.accent}
              title={t(`setup.${name}.title`)}
              detail={isDone ? t('common.done') : t(`setup.${name}.text`)}
              onPress={isDone ? undefined : actions[name]}
            />
          ))}
      </ListCard>
      <ListCard>
        <LinkRow
          icon="download-outline"
          title={t('imports.title')}
          detail={t('imports.setupText')}
          href="/manager/imports"
        />
      </ListCard>
      {isOwner && <Notice text={t('setup.ownerHint')} />}
      {isInviting && <NewInviteSheet initialRole="driver" onClose={() => setIsInviting(false)} />}
    </>
  );
}
