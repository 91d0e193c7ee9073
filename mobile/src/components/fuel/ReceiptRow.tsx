import { FULL_DATE, joinDetails, JURISDICTION_NAMES, type ReceiptFields, type SyncState } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { AppText, ListRow } from '../common';

export function ReceiptRow({
  receipt,
  syncState = 'synced',
  onPress,
  children,
}: {
  receipt: ReceiptFields;
  syncState?: SyncState;
  onPress?: () => void;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { gallons, jurisdiction, date, vehicleId, seller, amount, fuelType } = receipt;
  return (
    <ListRow
      title={joinDetails(formatter.formatGallons(gallons), JURISDICTION_NAMES[jurisdiction])}
      detail={joinDetails(
        formatter.formatDate(date, FULL_DATE),
        useNames().getTruckName(vehicleId),
        t(`fuel.types.${fuelType}`),
        seller,
        syncState !== 'synced' && t(`sync.states.${syncState}`),
      )}
      trailing={<AppText variant="emphasis">{formatter.formatDollars(amount)}</AppText>}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
