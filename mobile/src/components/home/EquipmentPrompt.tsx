import { joinDetails } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDutyView } from '../../hooks/useDutyView';
import { Button, Notice } from '../common';
import { EquipmentSheet } from './EquipmentSheet';

/** Asks a driver who has taken over the phone to confirm the truck and the trailers. */
export function EquipmentPrompt(): ReactNode {
  const { t } = useTranslation();
  const { equipment, unconfirmedTrailerNumbers: trailerNumbers } = useDutyView();
  const [isOpen, setIsOpen] = useState(false);
  if (trailerNumbers === null || !equipment.vehicle) return null;

  const truckText = t('vehicles.truck', { unitNumber: equipment.vehicle.unitNumber });
  return (
    <Notice
      icon="bus-outline"
      title={t('equipment.confirmTitle')}
      text={joinDetails(truckText, trailerNumbers && t('equipment.trailer', { trailerNumbers }))}
    >
      <Button variant="secondary" label={t('equipment.confirm')} onPress={() => setIsOpen(true)} />
      {isOpen && <EquipmentSheet onClose={() => setIsOpen(false)} />}
    </Notice>
  );
}
