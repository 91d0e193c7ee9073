import { isMalfunction } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { COLOR } from '../../constants/theme';
import { useActiveFaults, useDutyView } from '../../hooks/useDutyView';
import { useServices } from '../../hooks/useServices';
import { BadgeButton, Row, type BadgeProps } from '../common';
import { EldStatusSheet } from './EldStatusSheet';

/** 49 CFR 395 Appendix A 4.6.2: an active malfunction must stay visible to the driver. */
export function useMalfunctionBadge(): BadgeProps | null {
  const { t } = useTranslation();
  return useActiveFaults().some(isMalfunction)
    ? { icon: 'warning', color: COLOR.error, label: t('eld.malfunction') }
    : null;
}

/** Returns the link badge, then the diagnostic indicator of 4.6.3 while it is active. */
export function useEldBadges(): BadgeProps[] {
  const { t } = useTranslation();
  const { unit, isConnected } = useStore(useServices().engineLink.store);
  const { hasVinMismatch } = useDutyView();
  const activeFaults = useActiveFaults();
  const badges: BadgeProps[] = [];
  if (isConnected) badges.push({ icon: 'bluetooth', color: COLOR.success, label: t('eld.connectedBadge') });
  else if (unit) badges.push({ icon: 'bluetooth', color: COLOR.warning, label: t('eld.disconnectedBadge') });
  else badges.push({ icon: 'bluetooth', color: COLOR.accent, label: t('eld.pairBadge') });
  if (hasVinMismatch) badges.push({ icon: 'alert-circle', color: COLOR.warning, label: t('eld.vinBadge') });
  if (!activeFaults.every(isMalfunction))
    badges.push({ icon: 'pulse', color: COLOR.warning, label: t('eld.diagnostic') });
  return badges;
}

export function EldIndicators(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {useEldBadges().map((badge) => (
        <BadgeButton key={badge.icon} {...badge} onPress={() => setIsOpen(true)} />
      ))}
      {isOpen && <EldStatusSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function MalfunctionIndicator(): ReactNode {
  const badge = useMalfunctionBadge();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row justify="center">
      {badge && <BadgeButton {...badge} onPress={() => setIsOpen(true)} />}
      {isOpen && <EldStatusSheet onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
