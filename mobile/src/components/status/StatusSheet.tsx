import {
  isSpecialStatus,
  isStatusAllowed,
  roundEventCoordinates,
  statusSelectionSchema,
  type DutyStatus,
} from '@dutyline/core';
import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { selectStatus } from '../../lib/duty-tracking/driverActions';
import { FormSheet, FormTextField, Notice, PermissionNotice, PresetChips, ValueField } from '../common';
import { UnsafeDefectNotice } from '../dvir/UnsafeDefectNotice';
import { StatusPicker } from './StatusPicker';

const NOTE_PRESETS = {
  OFF: ['break', 'meal', 'endOfDay'],
  SB: ['rest', 'splitSleeper'],
  D: [],
  ON: ['preTrip', 'postTrip', 'fuel', 'loading', 'unloading'],
  PC: ['toParking', 'toMeal', 'toHome'],
  YM: ['movingTrailer', 'toDock'],
} as const;

export function StatusSheet({ initialStatus, onClose }: { initialStatus: DutyStatus; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const formatter = useFormatter();
  const { data: fix = null, isPending: isLocating } = useCurrentFix();
  const form = useSchemaForm({
    schema: statusSelectionSchema,
    defaultValues: { status: initialStatus, coordinates: null, manualLocation: '', note: '' },
    async onSubmit(selection) {
      await selectStatus(services, account, selection);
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
  const changeStatus = (value: DutyStatus): void => {
    if (value !== status && presets.includes(note)) setValue('note', '');
    setValue('status', value);
    form.clearErrors();
  };

  return (
    <FormSheet
      title={t('status.sheetTitle')}
      form={{ ...form, hasUnsavedInput: Boolean(note || manualLocation) }}
      submitLabel={t(`status.actions.${status}`)}
      onClose={onClose}
    >
      <StatusPicker value={status} onChange={changeStatus} />
      {!isStatusAllowed(status, account.company, account.user) && !form.submission.error && (
        <Notice tone="warning" text={t('errors.status_not_allowed')} />
      )}
      {status === 'D' && <UnsafeDefectNotice />}
      {fix ? (
        <ValueField
          label={t('status.location')}
          icon="location"
          text={formatter.formatCoordinates(roundEventCoordinates(fix, status === 'PC'))}
        />
      ) : (
        <FormTextField
          control={control}
          name="manualLocation"
          label={t('status.location')}
          placeholder={t('status.locationPlaceholder')}
          hint={t(isLocating ? 'status.locating' : 'status.noFix')}
          autoCapitalize="words"
        />
      )}
      <PermissionNotice name="location" />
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
