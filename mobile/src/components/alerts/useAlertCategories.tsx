import { describeMalfunction, hasSensorAlert, joinDetails, joinLines, needsSignOff, sumBy } from '@dutyline/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFleet, useManagerAlerts } from '../../hooks/useCompanyState';
import type { Detail } from '../../hooks/useDetailPane';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useLogDate';
import { useNames } from '../../hooks/useNames';
import { describeDefect } from '../../lib/defects/defects';
import { ScreenLayout, type IconName } from '../common';
import { DefectsPage } from '../dvir/DefectsPage';
import { MalfunctionsPage } from '../eld/MalfunctionsPage';
import { WorklistPage } from '../findings/WorklistPage';
import { DueServicesPage } from '../maintenance/DueServicesPage';
import { SafetyEventsPage } from '../safety/SafetyEventsPage';
import { SensorList } from '../sensors/SensorList';
import { UnassignedDrivingPage } from '../unassigned/UnassignedDrivingPage';

const MAX_SUMMARIZED_KINDS = 4;
const MAINTENANCE_HREFS = ['/manager/defects', '/manager/maintenance'];

interface AlertCategory extends Detail {
  icon: IconName;
  title: string;
  count: number;
  latestText: string | undefined;
  /** True when the worklist counts these items too. */
  isInWorklist?: boolean;
}

function summarizeItems<Item>(
  items: Item[],
  describeItem: (item: Item) => string[],
): Pick<AlertCategory, 'count' | 'latestText'> {
  const [latestItem] = items;
  if (!latestItem) return { count: 0, latestText: undefined };
  return { count: items.length, latestText: joinDetails(...describeItem(latestItem)) };
}

/** What waits for a manager. */
export function useAlertCategories(): AlertCategory[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getAssetName, getDriverName, getTruckName } = useNames();
  const alerts = useManagerAlerts();
  const fleet = useFleet();
  const today = useToday();
  const [latestEvent] = alerts.safetyEvents;
  const safetyDate = latestEvent ? formatter.getCalendarDate(latestEvent.at) : today;
  const isMaintenanceUser = useAccount().user.accessLevel === 'maintenance';
  const findingLines = alerts.findingCounts
    .slice(0, MAX_SUMMARIZED_KINDS)
    .map(({ kind, count }) => `${t(`findings.kinds.${kind}`)}: ${count}`);
  const categories: AlertCategory[] = [
    {
      href: '/manager/worklist',
      element: <WorklistPage />,
      icon: 'shield-checkmark-outline',
      title: t('findings.title'),
      count: sumBy(alerts.findingCounts, ({ count }) => count),
      latestText: findingLines.length > 0 ? joinLines(...findingLines) : undefined,
    },
    {
      href: '/manager/defects',
      element: <DefectsPage />,
      icon: 'construct-outline',
      title: t('dvir.defects'),
      ...summarizeItems(fleet.defects.filter(needsSignOff), (defect) => [
        getAssetName(defect.vehicleId, defect.trailerNumber),
        describeDefect(t, defect),
      ]),
    },
    {
      href: '/manager/maintenance',
      element: <DueServicesPage />,
      icon: 'build-outline',
      title: t('maintenance.title'),
      ...summarizeItems(alerts.dueServices, ({ vehicleId, name }) => [getAssetName(vehicleId), name]),
    },
    {
      href: '/manager/unassigned',
      element: <UnassignedDrivingPage />,
      isInWorklist: true,
      icon: 'help-circle-outline',
      title: t('unassigned.title'),
      ...summarizeItems(alerts.openUnassignedDrives, ({ vehicleId, startAt }) => [
        getTruckName(vehicleId),
        formatter.formatDateTime(startAt),
      ]),
    },
    {
      href: '/manager/malfunctions',
      element: <MalfunctionsPage />,
      isInWorklist: true,
      icon: 'hardware-chip-outline',
      title: t('eld.malfunctions'),
      ...summarizeItems(alerts.activeMalfunctions, ({ vehicleId, driverId, faultCode }) => [
        vehicleId ? getTruckName(vehicleId) : getDriverName(driverId),
        describeMalfunction(t, faultCode),
      ]),
    },
    {
      href: `/manager/safety?date=${safetyDate}`,
      element: <SafetyEventsPage initialDate={safetyDate} />,
      icon: 'videocam-outline',
      title: t('safety.title'),
      ...summarizeItems(alerts.safetyEvents, ({ driverId, type }) => [
        getDriverName(driverId),
        t(`safety.types.${type}`),
      ]),
    },
    {
      href: '/manager/fleet?section=sensors',
      element: (
        <ScreenLayout scrolls={false} title={t('sensors.title')}>
          <SensorList />
        </ScreenLayout>
      ),
      icon: 'thermometer-outline',
      title: t('sensors.title'),
      ...summarizeItems(fleet.sensorReadings.filter(hasSensorAlert), ({ deviceId, kind, value, isSilent }) => [
        fleet.devices.find(({ id }) => id === deviceId)?.name ?? '',
        isSilent ? t('sensors.silent') : formatter.formatSensorValue(kind, value),
      ]),
    },
  ];
  return categories.filter(({ href }) => !isMaintenanceUser || MAINTENANCE_HREFS.includes(href));
}
