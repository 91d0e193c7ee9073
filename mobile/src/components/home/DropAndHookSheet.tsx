import { equipmentSchema, isStatusAllowed, statusSelectionSchema, type DutyStatus } from '@dutyline/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useEquipment } from '../../hooks/useDutyView';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { changeEquipment, changeStatus } from '../../lib/duty-tracking/driverActions';
import { AppText, ConfirmSheet, FormSheet, Row, SegmentedControl } from '../common';
import { UnsafeDefectNotice } from '../defects/UnsafeDefectNotice';
import { LocationField } from '../status/LocationField';
import { StatusBadge } from '../status/StatusBadge';
import { LoadFields } from '../vehicles/LoadFields';

const schema = statusSelectionSchema.safeExtend(equipmentSchema.omit({ vehicleId: true }).shape);

/** Records the status, the new trailer and its shipping document in one step, then offers the inspection. */
export function DropAndHookSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const { vehicleId, trailerNumbers: droppedNumbers } = useEquipment();
  const fixQuery = useCurrentFix();
  const [hookedNumbers, setHookedNumbers] = useState<string | null>(null);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      status: 'ON',
      note: t('status.presets.dropAndHook'),
      coordinates: null,
      manualLocation: '',
      trailerNumbers: '',
      shippingDocument: '',
    },
    async onSubmit({ trailerNumbers, shippingDocument, ...selection }) {
      await changeStatus(services, account, selection);
      await changeEquipment(services, account, { vehicleId, trailerNumbers, shippingDocument });
      if (trailerNumbers) setHookedNumbers(trailerNumbers);
      else onClose();
    },
  });
  const { control, setValue } = form;
  const fix = fixQuery.data ?? null;
  useEffect(() => setValue('coordinates', fix), [setValue, fix]);
  const [status, trailerNumbers] = form.watch(['status', 'trailerNumbers']);

  if (hookedNumbers !== null) {
    return (
      <ConfirmSheet
        title={t('trailers.inspectTitle', { trailerNumbers: hookedNumbers })}
        text={t('trailers.inspectText')}
        confirmLabel={t('trailers.inspect')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => router.push('/driver/dvir-form?type=pre')}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      title={t('status.presets.dropAndHook')}
      form={form}
      submitLabel={t(trailerNumbers ? 'trailers.hook' : 'trailers.dropOnly')}
      onClose={onClose}
    >
      {droppedNumbers !== '' && <AppText>{t('trailers.dropping', { trailerNumbers: droppedNumbers })}</AppText>}
      <LoadFields control={control} />
      <UnsafeDefectNotice combination={{ vehicleId: null, trailerNumbers }} />
      {isStatusAllowed('YM', account.company, account.user) ? (
        <SegmentedControl<DutyStatus>
          options={(['ON', 'YM'] as const).map((value) => ({ value, label: t(`status.names.${value}`) }))}
          value={status}
          onChange={(value) => setValue('status', value)}
        />
      ) : (
        <Row>
          <StatusBadge status="ON" />
        </Row>
      )}
      <LocationField control={control} name="manualLocation" fixQuery={fixQuery} />
    </FormSheet>
  );
}
