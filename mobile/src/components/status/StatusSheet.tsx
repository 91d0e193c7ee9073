import {
  isMovingStatus,
  isSpecialStatus,
  isStatusAllowed,
  statusSelectionSchema,
  type DutyStatus,
} from '@dutyline/core';
import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useEquipment } from '../../hooks/useDutyView';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useDefaultVehicleId } from '../../hooks/useVehicles';
import { changeEquipment, changeStatus } from '../../lib/duty-tracking/driverActions';
import { FormSheet, FormTextField, Notice, PresetChips } from '../common';
import { UnsafeDefectNotice } from '../defects/UnsafeDefectNotice';
import { LocationField } from './LocationField';
import { StatusPicker } from './StatusPicker';

const NOTE_PRESETS = {
  OFF: ['break', 'meal', 'endOfDay'],
  SB: ['rest', 'splitSleeper'],
  D: [],
  ON: ['preTrip', 'postTrip', 'fuel', 'loading', 'unloading'],
  PC: ['toParking', 'toMeal', 'toHome'],
  YM: ['movingTrailer', 'toDock'],
} as const;

interface StatusSheetProps {
  initialStatus: DutyStatus;
  initialNote?: string;
  onClose: () => void;
}

export function StatusSheet({ initialStatus, initialNote = '', onClose }: StatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const selectedVehicleId = useEquipment().vehicleId;
  const defaultVehicleId = useDefaultVehicleId();
  const fixQuery = useCurrentFix();
  const fix = fixQuery.data ?? null;
  const form = useSchemaForm({
    schema: statusSelectionSchema,
    defaultValues: { status: initialStatus, coordinates: null, manualLocation: '', note: initialNote },
    async onSubmit(selection) {
      const needsTruck = isMovingStatus(selection.status) && selectedVehicleId === null;
      if (needsTruck && defaultVehicleId) await changeEquipment(services, account, { vehicleId: defaultVehicleId });
      await changeStatus(services, account, selection);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onClose();
    },
  });
  const { control, setValue, watch, formState } = form;
  const shouldValidate = formState.isSubmitted;
  useEffect(() => setValue('coordinates', fix), [setValue, fix]);

  const [status, note, manualLocation] = watch(['status', 'note', 'manualLocation']);
  const needsNote = isSpecialStatus(status);
  const presets: string[] = NOTE_PRESETS[status].map((preset) => t(`status.presets.${preset}`));
  const chooseStatus = (value: DutyStatus): void => {
    if (value !== status && presets.includes(note)) setValue('note', '');
    setValue('status', value);
    form.clearErrors();
  };

  return (
    <FormSheet
      title={t('status.sheetTitle')}
      form={{ ...form, hasUnsavedInput: (note !== '' && note !== initialNote) || manualLocation !== '' }}
      submitLabel={t(`status.actions.${status}`)}
      onClose={onClose}
    >
      <StatusPicker value={status} onChange={chooseStatus} />
      {!isStatusAllowed(status, account.company, account.user) && !form.submission.error && (
        <Notice tone="warning" text={t('errors.status_not_allowed')} />
      )}
      {status === 'D' && <UnsafeDefectNotice />}
      <LocationField control={control} name="manualLocation" fixQuery={fixQuery} isPersonal={status === 'PC'} />
      <FormTextField
        control={control}
        name="note"
        label={t('status.note')}
        placeholder={t(needsNote ? 'status.requiredNote' : 'status.optionalNote')}
      />
      <PresetChips presets={presets} onSelect={(preset) => setValue('note', preset, { shouldValidate })} />
    </FormSheet>
  );
}
