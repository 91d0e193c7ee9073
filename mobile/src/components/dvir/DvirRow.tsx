import { blocksDriving, joinDetails, type DvirWithDefects, type SyncState } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { usePendingPhotoKeys } from '../../hooks/useMedia';
import { useNames } from '../../hooks/useNames';
import { DetailRow } from '../common';
import { DefectBadge } from './DefectBadge';
import { DvirPage } from './DvirPage';

export function DvirRow({ dvir, syncState }: { dvir: DvirWithDefects; syncState?: SyncState }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasPendingPhoto = usePendingPhotoKeys().some((key) => dvir.photoKeys.includes(key));
  const { getUnitNumber } = useNames();
  const isOwnReport = dvir.driverId === useAccount().user.id;
  return (
    <DetailRow
      title={joinDetails(
        t(`dvir.types.${dvir.type}`),
        t('vehicles.truck', { unitNumber: dvir.header?.unitNumber ?? getUnitNumber(dvir.vehicleId) }),
      )}
      detail={joinDetails(
        formatter.formatDateTime(dvir.signedAt),
        dvir.trailerNumbers && t('equipment.trailer', { trailerNumbers: dvir.trailerNumbers }),
        !isOwnReport && dvir.driverName,
        syncState && syncState !== 'synced' && t(`sync.states.${syncState}`),
        hasPendingPhoto && t('photos.pending'),
      )}
      trailing={<DefectBadge state={dvir.defectState} isUnsafe={dvir.defects.some(blocksDriving)} />}
      href={`/dvirs/${dvir.id}`}
      element={<DvirPage id={dvir.id} />}
    />
  );
}
