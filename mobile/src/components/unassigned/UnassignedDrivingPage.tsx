import { joinDetails, UNASSIGNED_STATES, unassignedRoutes, type Drive, type UnassignedDrive } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { describeDrive } from '../../lib/log-edits/describeDrive';
import { ChipRow, ListRow, PagedRecordList, ScreenLayout } from '../common';
import { PendingRequestList } from '../log-edits/PendingRequestList';
import { ResolveDriveSheet } from './ResolveDriveSheet';

export function UnassignedDrivingPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const [state, setState] = useState<UnassignedDrive['state']>('open');
  const [selectedDrive, setSelectedDrive] = useState<Drive | null>(null);
  const query = usePagedServerQuery(unassignedRoutes.list, (offset) => ({ query: { state, offset } }));

  return (
    <ScreenLayout scrolls={false} title={t('unassigned.title')}>
      <ChipRow
        options={UNASSIGNED_STATES.map((value) => ({ value, label: t(`unassigned.states.${value}`) }))}
        value={state}
        onSelect={setState}
      />
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(drive) => (
          <ListRow
            icon="help-circle-outline"
            title={joinDetails(
              getTruckName(drive.vehicleId),
              drive.driverId && getDriverName(drive.driverId),
              drive.annotation,
            )}
            detail={joinDetails(
              describeDrive(formatter, drive),
              ...drive.declinedDriverIds.map((id) => t('unassigned.declinedBy', { name: getDriverName(id) })),
            )}
            onPress={drive.driverId ? undefined : () => setSelectedDrive(drive)}
          >
            {drive.state === 'assigned' && <PendingRequestList drivingPeriodId={drive.id} />}
          </ListRow>
        )}
        emptyState={{ icon: 'checkmark-done-outline', title: t('alerts.allClear'), text: t('unassigned.emptyText') }}
      />
      {selectedDrive && <ResolveDriveSheet drive={selectedDrive} onClose={() => setSelectedDrive(null)} />}
    </ScreenLayout>
  );
}
