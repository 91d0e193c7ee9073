import type { Advertisement } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBluetoothScan } from '../../hooks/useBluetoothScan';
import { usePermission } from '../../hooks/usePermission';
import { Button, ListCard, ListRow, Notice, PermissionNotice, ProgressText } from '../common';
import { FixConditionButton } from '../recording/FixConditionButton';

interface DeviceScanListProps {
  isMatch: (advertisement: Advertisement) => boolean;
  onSelect: (advertisement: Advertisement) => void;
}

function ScanResults({ isMatch, onSelect }: DeviceScanListProps): ReactNode {
  const { t } = useTranslation();
  const { advertisements, failure, restartScan } = useBluetoothScan(isMatch);
  if (failure) {
    return (
      <Notice tone="warning" text={t(`pairing.scanFailures.${failure}`)}>
        {failure !== 'other' && <FixConditionButton name={failure} />}
        <Button variant="secondary" label={t('common.retry')} onPress={restartScan} />
      </Notice>
    );
  }
  return (
    <>
      {advertisements.length > 0 && (
        <ListCard title={t('pairing.nearby')}>
          {advertisements.map((advertisement) => (
            <ListRow
              key={advertisement.bleId}
              icon="bluetooth"
              title={advertisement.name ?? t('pairing.unnamed')}
              onPress={() => onSelect(advertisement)}
            />
          ))}
        </ListCard>
      )}
      <ProgressText text={t('pairing.scanning')} />
    </>
  );
}

export function DeviceScanList(props: DeviceScanListProps): ReactNode {
  return usePermission('bluetooth').status === 'granted' ? (
    <ScanResults {...props} />
  ) : (
    <PermissionNotice name="bluetooth" />
  );
}
