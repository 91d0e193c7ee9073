import { joinDetails, joinLines } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import type { ListedDocument } from '../../hooks/useDocuments';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { ListRow } from '../common';
import { SyncStateIcon } from '../sync/SyncBadge';

export function DocumentRow({ document, onPress }: { document: ListedDocument; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user } = useAccount();
  const { getDriverName, getTruckName } = useNames();
  const { type, shippingDocument, driverId, vehicleId, at, date, location, note, syncState = 'synced' } = document;
  return (
    <ListRow
      icon={type === 'fuel' ? 'receipt-outline' : 'document-text-outline'}
      title={joinDetails(t(`documents.types.${type}`), shippingDocument)}
      detail={joinLines(
        joinDetails(at ? formatter.formatDateTime(at) : formatter.formatDate(date), location?.name),
        joinDetails(driverId !== user.id && getDriverName(driverId), vehicleId && getTruckName(vehicleId), note),
      )}
      trailing={syncState !== 'synced' && <SyncStateIcon state={syncState} />}
      onPress={onPress}
    />
  );
}
