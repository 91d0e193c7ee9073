import { findSensorLimits, SENSOR_KINDS, type SensorKind } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshedFleet } from '../../hooks/useCompanyState';
import { useServices } from '../../hooks/useServices';
import { ListCard, Notice, ScreenLayout, SegmentedControl } from '../common';
import { SensorRecordView } from './SensorRecordView';
import { SensorRow } from './SensorRow';
import { ThresholdForm } from './ThresholdForm';

/** Without `kind`, the sensor has no reading yet, and the user says what it measures. It also shows an unpaired sensor's record. */
export function SensorPage({ id, kind: knownKind }: { id: string; kind?: SensorKind }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const fleet = useRefreshedFleet();
  const [chosenKind, setChosenKind] = useState(
    fleet.pendingSensorLimits.find(({ deviceId }) => deviceId === id)?.kind ?? 'temp',
  );
  // The form is mounted again after each save, so that it also shows what another manager changed.
  const [saveCount, setSaveCount] = useState(0);
  const kind = knownKind ?? chosenKind;
  const device = fleet.devices.find((candidate) => candidate.id === id);
  const state = fleet.sensorReadings.find((reading) => reading.deviceId === id && reading.kind === kind);
  return (
    <ScreenLayout title={t('devices.types.sensor')} onRefresh={() => sync.pullNow()}>
      {device ? (
        <ListCard>
          <SensorRow device={device} state={state} />
        </ListCard>
      ) : (
        <Notice icon="unlink-outline" text={t('sensors.unpaired')} />
      )}
      {knownKind ? (
        <SensorRecordView id={id} kind={kind} />
      ) : (
        <SegmentedControl
          options={SENSOR_KINDS.map((value) => ({ value, label: t(`sensors.kinds.${value}`) }))}
          value={kind}
          onChange={setChosenKind}
        />
      )}
      {device && (
        <ThresholdForm
          key={`${kind} ${saveCount}`}
          onSaved={() => setSaveCount(saveCount + 1)}
          limits={{ deviceId: id, kind, ...findSensorLimits(fleet, id, kind) }}
        />
      )}
    </ScreenLayout>
  );
}
