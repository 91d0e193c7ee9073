import { isMalfunction } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppArea } from '../../hooks/useAppArea';
import { useActiveFaults, useDutyView } from '../../hooks/useDutyView';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, ModalSheet, Notice, PermissionNotice } from '../common';

export function EldStatusSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { unit, isConnected } = useStore(useServices().engineLink.store);
  const {
    hasVinMismatch,
    equipment: { vehicle },
  } = useDutyView();
  const activeFaults = useActiveFaults();
  const canPair = useAppArea() === 'driver';
  const openPairing = (): void => {
    onClose();
    router.push('/pair-unit');
  };

  return (
    <ModalSheet
      title={t('eld.title')}
      onClose={onClose}
      footer={
        canPair && (
          <Button
            variant={unit ? 'secondary' : 'primary'}
            label={t(unit ? 'eld.pairAnother' : 'pairing.title')}
            onPress={openPairing}
          />
        )
      }
    >
      <AppText>
        {unit ? t(isConnected ? 'eld.connected' : 'eld.disconnected', { serial: unit.serial }) : t('eld.unpaired')}
      </AppText>
      {hasVinMismatch && vehicle && (
        <Notice tone="warning" text={t('eld.vinMismatch', { unitNumber: vehicle.unitNumber, vin: vehicle.vin })} />
      )}
      {activeFaults.map((code) => (
        <Notice
          key={code}
          tone={isMalfunction(code) ? 'error' : 'warning'}
          title={t(`faults.${code}.title`)}
          text={t(`faults.${code}.advice`)}
        />
      ))}
      {activeFaults.some(isMalfunction) && (
        <>
          <AppText variant="overline">{t('eld.dutiesTitle')}</AppText>
          <AppText>{t('eld.duties')}</AppText>
        </>
      )}
      {unit && <PermissionNotice name="bluetooth" />}
      {unit && <PermissionNotice name="backgroundLocation" />}
    </ModalSheet>
  );
}
