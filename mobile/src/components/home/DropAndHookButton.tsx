import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useEquipment } from '../../hooks/useDutyView';
import { Button } from '../common';
import { DropAndHookSheet } from './DropAndHookSheet';

/** Renders nothing for a driver who has no trailer and no trailer to choose from. */
export function DropAndHookButton(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, trailerNumbers } = useEquipment();
  const hasTrailers = useFleet().trailers.some(({ deleted }) => !deleted);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {vehicleId !== null && (hasTrailers || trailerNumbers !== '') && (
        <Button
          variant="secondary"
          icon="swap-horizontal-outline"
          label={t('status.presets.dropAndHook')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <DropAndHookSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
