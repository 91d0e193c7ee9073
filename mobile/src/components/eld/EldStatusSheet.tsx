import { isMalfunction } from '@dutyline/core';
import { router, type Href } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountContext } from '../../hooks/useAccount';
import { useAppArea } from '../../hooks/useAppArea';
import { useActiveFaults, useDutyView } from '../../hooks/useDutyView';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, ModalSheet, Notice } from '../common';
import { MalfunctionNoticeButton } from './MalfunctionNoticeButton';

export function EldStatusSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { unit, isConnected } = useStore(useServices().engineLink.store);
  const {
    hasVinMismatch,
    equipment: { vehicle },
  } = useDutyView();
  const activeFaults = useActiveFaults();
  const isEmployedDriver = useContext(AccountContext)?.user.role === 'driver';
  const canPair = useAppArea() === 'driver';
  const openScreen = (href: Href): void => {
    onClose();
    router.push(href);
  };
  const footer = (
    <>
      <Button
        variant={unit ? 'primary' : 'secondary'}
        label={t('recording.title')}
        onPress={() => openScreen('/driver/recording')}
      />
      <Button
        variant={unit ? 'secondary' : 'primary'}
        label={t(unit ? 'eld.pairAnother' : 'pairing.title')}
        onPress={() => openScreen('/pair-unit')}
      />
    </>
  );

  return (
    <ModalSheet title={t('eld.title')} onClose={onClose} footer={canPair && footer}>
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
          {isEmployedDriver && <MalfunctionNoticeButton faultCodes={activeFaults.filter(isMalfunction)} />}
          <AppText variant="overline">{t('eld.dutiesTitle')}</AppText>
          <AppText>{t('eld.duties')}</AppText>
        </>
      )}
    </ModalSheet>
  );
}
