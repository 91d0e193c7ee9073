import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFleet, useManagerAlerts } from '../../hooks/useCompanyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { describeDefect } from '../../lib/defects/defects';
import { joinDetails } from '../../utils/formatters';
import type { IconName } from '../common';
import { describeMalfunction } from '../eld/describeMalfunction';

interface AlertCategory {
  path: Href;
  icon: IconName;
  title: string;
  count: number;
  latestText: string | undefined;
}

function summarizeItems<Item>(
  items: Item[],
  describeItem: (item: Item) => string[],
): Pick<AlertCategory, 'count' | 'latestText'> {
  return { count: items.length, latestText: (items[0] && joinDetails(...describeItem(items[0]))) || undefined };
}

/** What waits for a manager. */
export function useAlertCategories(): AlertCategory[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const alerts = useManagerAlerts();
  const fleet = useFleet();
  const [latestEvent] = alerts.safetyEvents;
  return [
    {
      path: '/manager/violations',
      icon: 'warning-outline',
      title: t('violations.title'),
      ...summarizeItems(alerts.violations, ({ driverId, rule }) => [
        getDriverName(driverId),
        t(`violations.rules.${rule}`),
      ]),
    },
    {
      path: '/manager/defects',
      icon: 'construct-outline',
      title: t('dvir.defects'),
      ...summarizeItems(
        fleet.defects.filter(({ state }) => state === 'open'),
        (defect) => [getTruckName(defect.vehicleId), describeDefect(t, defect)],
      ),
    },
    {
      path: '/manager/unassigned',
      icon: 'help-circle-outline',
      title: t('unassigned.title'),
      ...summarizeItems(alerts.openUnassignedDrives, ({ vehicleId, startAt }) => [
        getTruckName(vehicleId),
        formatter.formatDateTime(startAt),
      ]),
    },
    {
      path: '/manager/malfunctions',
      icon: 'hardware-chip-outline',
      title: t('eld.malfunctions'),
      ...summarizeItems(alerts.activeMalfunctions, ({ vehicleId, driverId, faultCode }) => [
        vehicleId ? getTruckName(vehicleId) : getDriverName(driverId),
        describeMalfunction(t, faultCode),
      ]),
    },
    {
      path: `/manager/safety?date=${latestEvent ? formatter.getLogDate(latestEvent.at) : ''}`,
      icon: 'videocam-outline',
      title: t('safety.title'),
      ...summarizeItems(alerts.safetyEvents, ({ driverId, type }) => [
        getDriverName(driverId),
        t(`safety.types.${type}`),
      ]),
    },
    {
      path: '/manager/fleet?section=sensors',
      icon: 'thermometer-outline',
      title: t('sensors.title'),
      ...summarizeItems(
        fleet.sensorReadings.filter(({ isInExcursion }) => isInExcursion),
        ({ deviceId, kind, value }) => [
          fleet.devices.find(({ id }) => id === deviceId)?.name ?? '',
          formatter.formatSensorValue(kind, value),
        ],
      ),
    },
  ];
}
