import { joinLines } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../hooks/useNames';
import { ConfirmSheet } from '../common';

interface MoveDeviceSheetProps {
  /** Undefined when only the server knows which truck or trailer has the device. */
  fromAssetId: string | undefined;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function MoveDeviceSheet({ fromAssetId, onConfirm, onClose }: MoveDeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getAssetName } = useNames();
  const text = joinLines(
    fromAssetId ? t('devices.pairedWith', { name: getAssetName(fromAssetId) }) : t('errors.device_in_use'),
    t('devices.moveText'),
  );
  return (
    <ConfirmSheet
      title={t('devices.moveTitle')}
      text={text}
      confirmLabel={t('devices.move')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
