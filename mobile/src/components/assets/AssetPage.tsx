import {
  JURISDICTION_NAMES,
  maintenanceRoutes,
  sensorRoutes,
  tripRoutes,
  vehicleRoutes,
  type Asset,
  type LabeledValue,
  type Maintenance,
} from '@dutyline/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useCanCall } from '../../hooks/useAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFleet } from '../../hooks/useCompanyState';
import { useClosePage } from '../../hooks/useDetailPane';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useMutationSender, useServerQuery } from '../../hooks/useServerQuery';
import { useAsset, useVehicle } from '../../hooks/useVehicles';
import { describeDefect } from '../../lib/defects/defects';
import {
  BadgeButton,
  Button,
  ConfirmSheet,
  ErrorNotice,
  LinkRow,
  ListCard,
  Notice,
  QueryView,
  RequireAccess,
  ScreenLayout,
  ValueRow,
} from '../common';
import { VehicleDevices } from '../devices/VehicleDevices';
import { DefectBadge } from '../dvir/DefectBadge';
import { ServiceList } from '../maintenance/ServiceList';
import { FormerSensors } from '../sensors/FormerSensors';
import { TrailerLocationRows } from './trailerLocations';

function AssetSummary({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const baseJurisdiction = useVehicle(asset.id)?.baseJurisdiction ?? '';
  const labeledValues: LabeledValue[] = [
    [t('vehicles.description'), asset.description ?? ''],
    [t('vehicles.vin'), asset.vin],
    [t('vehicles.plate'), asset.plate],
    [t('vehicles.baseJurisdiction'), JURISDICTION_NAMES[baseJurisdiction] ?? ''],
  ];
  const rows = labeledValues
    .filter(([, value]) => value !== '')
    .map(([label, value]) => <ValueRow key={label} label={label} value={value} />);
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}

function AssetUsage({ asset, maintenance }: { asset: Asset; maintenance: Maintenance }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName } = useNames();
  const { odometer, engineHours, driverId } = maintenance;
  const odometerText = odometer === null ? t('pairing.notReported') : formatter.formatMiles(odometer);
  if (asset.kind === 'trailer') {
    return (
      <ListCard>
        <TrailerLocationRows trailerId={asset.id} />
        <ValueRow label={t('trailers.towedMiles')} value={odometerText} />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ValueRow label={t('roles.driver')} value={getDriverName(driverId)} />
      <ValueRow label={t('pairing.odometer')} value={odometerText} />
      {engineHours !== null && (
        <ValueRow label={t('pairing.engineHours')} value={formatter.formatNumber(engineHours)} />
      )}
    </ListCard>
  );
}

/** A truck's or a trailer's page, also in the archive. */
export function AssetPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const canCall = useCanCall();
  const closePage = useClosePage();
  const asset = useAsset(id);
  const name = useNames().getAssetName(id);
  const openDefects = useFleet().defects.filter(({ vehicleId, state }) => vehicleId === id && state === 'open');
  const query = useServerQuery(maintenanceRoutes.get, { params: { id }, query: {} });
  const restoration = useAsyncAction(() => sendMutation(vehicleRoutes.restore, { params: { id }, body: {} }));
  const [isDeleting, setIsDeleting] = useState(false);
  if (!asset) return <Redirect href="/" />;

  const deleteAsset = async (): Promise<void> => {
    await sendMutation(vehicleRoutes.delete, { params: { id } });
    closePage();
  };
  const deleteLabel = t(asset.kind === 'truck' ? 'vehicles.delete' : 'trailers.delete');

  return (
    <ScreenLayout
      title={name}
      onRefresh={query.refetch}
      headerAction={
        canCall(vehicleRoutes.update) && (
          <BadgeButton
            icon="create-outline"
            color={COLOR.accent}
            label={t('common.edit')}
            onPress={() => router.push(`/manager/vehicles/${id}/edit`)}
          />
        )
      }
    >
      {asset.deleted && (
        <Notice icon="archive-outline" text={t('vehicles.archivedText')}>
          <Button
            variant="secondary"
            label={t('vehicles.restore')}
            isBusy={restoration.isRunning}
            onPress={restoration.run}
          />
        </Notice>
      )}
      <ErrorNotice error={restoration.error} />
      {openDefects.length > 0 && (
        <ListCard title={t('dvir.defects')}>
          {openDefects.map((defect) => (
            <LinkRow
              key={defect.id}
              title={describeDefect(t, defect)}
              trailing={<DefectBadge {...defect} />}
              href={`/dvirs/${defect.dvirId}`}
            />
          ))}
        </ListCard>
      )}
      <QueryView query={query}>
        {(maintenance) => (
          <>
            <AssetUsage asset={asset} maintenance={maintenance} />
            {!asset.deleted && <ServiceList asset={asset} maintenance={maintenance} />}
          </>
        )}
      </QueryView>
      <ListCard title={t('more.records')}>
        <LinkRow icon="clipboard-outline" title={t('dvir.title')} href={`/manager/vehicles/${id}/dvirs`} />
        <LinkRow icon="build-outline" title={t('maintenance.history')} href={`/manager/vehicles/${id}/history`} />
        {canCall(tripRoutes.list) && (
          <LinkRow icon="navigate-outline" title={t('ifta.sections.trips')} href={`/manager/vehicles/${id}/trips`} />
        )}
      </ListCard>
      <RequireAccess route={sensorRoutes.listFormer}>
        <VehicleDevices asset={asset} />
        <FormerSensors assetId={id} />
      </RequireAccess>
      <AssetSummary asset={asset} />
      {!asset.deleted && canCall(vehicleRoutes.delete) && (
        <Button variant="destructive" label={deleteLabel} onPress={() => setIsDeleting(true)} />
      )}
      {isDeleting && (
        <ConfirmSheet
          title={t('vehicles.deleteTitle', { name })}
          text={t('vehicles.deleteText')}
          confirmLabel={deleteLabel}
          isDestructive
          onConfirm={deleteAsset}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenLayout>
  );
}
