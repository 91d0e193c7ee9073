import { vehicleRoutes, type Asset } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../hooks/useNames';
import { useMutationSender } from '../../hooks/useServerQuery';
import { ConfirmSheet } from '../common';

/** Offers the archived asset whose VIN the user is adding again. */
export function RestoreOfferSheet({ asset: { id }, onClose }: { asset: Asset; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const restoreAsset = async (): Promise<void> => {
    await sendMutation(vehicleRoutes.restore, { params: { id }, body: {} });
    router.replace(`/manager/vehicles/${id}`);
  };
  return (
    <ConfirmSheet
      title={t('vehicles.restoreTitle', { name: useNames().getAssetName(id) })}
      text={t('errors.vin_archived')}
      confirmLabel={t('vehicles.restore')}
      onConfirm={restoreAsset}
      onClose={onClose}
    />
  );
}
