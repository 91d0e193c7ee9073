import { annotationSchema, getFullName, unassignedRoutes, type Drive } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useMutationSender } from '../../hooks/useServerQuery';
import { describeDrive } from '../../lib/log-edits/describeDrive';
import { AppText, NoteSheet, SelectField } from '../common';

const NOTE_PRESETS = ['mechanic', 'yard'] as const;

export function ResolveDriveSheet({
  drive,
  suggestedDriverId = null,
  onClose,
}: {
  drive: Drive;
  suggestedDriverId?: string | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const activeDrivers = useFleet().drivers.filter(({ active }) => active);
  const driverOptions = activeDrivers.map((driver) => ({ value: driver.id, label: getFullName(driver) }));
  const [driverId, setDriverId] = useState(suggestedDriverId);

  return (
    <NoteSheet
      title={useNames().getTruckName(drive.vehicleId)}
      label={t('status.note')}
      submitLabel={t(driverId ? 'unassigned.assign' : 'unassigned.saveNote')}
      noteSchema={annotationSchema}
      presets={
        driverId ? [t('unassigned.presets.forgot')] : NOTE_PRESETS.map((preset) => t(`unassigned.presets.${preset}`))
      }
      onSubmit={(annotation) =>
        sendMutation(unassignedRoutes.resolve, { params: { id: drive.id }, body: { driverId, annotation } })
      }
      onClose={onClose}
    >
      <AppText variant="detail">{describeDrive(formatter, drive)}</AppText>
      <SelectField
        label={t('unassigned.whoDrove')}
        options={[{ value: null, label: t('unassigned.nobody') }, ...driverOptions]}
        value={driverId}
        onChange={setDriverId}
      />
    </NoteSheet>
  );
}
