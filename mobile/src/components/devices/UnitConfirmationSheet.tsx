import { canDrive, deviceRoutes, type Advertisement, type EngineSample, type Vehicle } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { changeEquipment } from '../../lib/duty-tracking/driverActions';
import type { PairedUnit } from '../../lib/engine-link/EngineLink';
import { typedEngineHoursSchema, typedOdometerSchema } from '../../utils/typedNumbers';
import { AppText, FormSheet, FormTextField, ListCard, Notice, showToast, ValueRow } from '../common';
import { useDeviceMove } from './useDeviceMove';

const totalsSchema = z.object({ odometer: typedOdometerSchema, engineHours: typedEngineHoursSchema });

export interface UnitPairingProps {
  advertisement: Advertisement;
  vehicle: Vehicle;
  onPaired: () => void;
  onClose: () => void;
}

export function UnitConfirmationSheet({
  advertisement: { bleId, name },
  vehicle,
  sample,
  onPaired,
  onClose,
}: UnitPairingProps & { sample: EngineSample }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const account = useAccount();
  const sendMutation = useMutationSender();
  const hasVinMismatch = sample.vin !== undefined && sample.vin !== vehicle.vin;
  const isDriver = canDrive(account.user.role);
  const { pairOrAsk, moveSheet } = useDeviceMove();
  const [id] = useState(services.adapters.createUuid);
  const unit: PairedUnit = {
    id,
    vehicleId: vehicle.id,
    type: 'eld',
    serial: (name ?? bleId).trim().toUpperCase(),
    bleId,
    name: '',
  };

  const finishPairing = (): void => {
    showToast(t('pairing.paired'));
    onPaired();
  };
  const form = useSchemaForm({
    schema: totalsSchema,
    defaultValues: { odometer: sample.odometer?.toFixed(1) ?? '', engineHours: sample.engineHours?.toFixed(1) ?? '' },
    onSubmit: (totals) =>
      pairOrAsk(unit, async () => {
        await changeEquipment(services, account, { vehicleId: vehicle.id });
        await services.dutyTracker.performAction({ type: 'odometerEntered', ...totals });
        await services.engineLink.pairUnit(unit, account.user.id);
        finishPairing();
      }),
  });
  // A unit accepts one phone, so a manager's phone registers it and leaves it free for the driver's.
  const registration = useAsyncAction(() =>
    pairOrAsk(unit, async (allowsMove) => {
      await sendMutation(deviceRoutes.pair, { body: { ...unit, allowsMove } });
      finishPairing();
    }),
  );

  return (
    <FormSheet
      title={t('pairing.confirmTitle', { unitNumber: vehicle.unitNumber })}
      form={isDriver ? form : { ...form, submission: registration }}
      submitLabel={t(hasVinMismatch ? 'pairing.confirmMismatch' : 'pairing.confirm')}
      onClose={onClose}
    >
      <ListCard>
        <ValueRow label={t('vehicles.vin')} value={sample.vin ?? t('pairing.notReported')} />
        <ValueRow
          label={t('pairing.odometer')}
          value={sample.odometer === undefined ? t('pairing.notReported') : formatter.formatMiles(sample.odometer)}
        />
      </ListCard>
      {hasVinMismatch && (
        <Notice tone="warning" text={t('eld.vinMismatch', { unitNumber: vehicle.unitNumber, vin: vehicle.vin })} />
      )}
      {sample.odometer !== undefined && <AppText variant="detail">{t('pairing.checkOdometer')}</AppText>}
      {isDriver && sample.odometer === undefined && (
        <FormTextField control={form.control} name="odometer" label={t('pairing.dashOdometer')} inputMode="decimal" />
      )}
      {isDriver && sample.engineHours === undefined && (
        <FormTextField
          control={form.control}
          name="engineHours"
          label={t('pairing.engineHours')}
          hint={t('pairing.engineHoursHint')}
          inputMode="decimal"
        />
      )}
      {moveSheet}
    </FormSheet>
  );
}
