import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/common';
import { describeDefect } from '../lib/dvir/defects';
import { joinDetails } from '../utils/formatters';
import { useAccount } from './useAccount';
import { useFormatter } from './useFormatter';
import { useNames } from './useNames';

interface AlertCategory {
  path: string;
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

/** What waits for a manager, by the last snapshot. */
export function useAlertCategories(): AlertCategory[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getDriverName, getTruckName } = useNames();
  const account = useAccount();
  const [latestEvent] = account.safetyEvents;
  return [
    {
      path: '/manager/violations',
      icon: 'warning-outline',
      title: t('violations.title'),
      ...summarizeItems(account.violations, ({ driverId, rule }) => [
        getDriverName(driverId),
        t(`violations.rules.${rule}`),
      ]),
    },
    {
      path: '/manager/defects',
      icon: 'construct-outline',
      title: t('dvir.defects'),
      ...summarizeItems(
        account.defects.filter(({ state }) => state === 'open'),
        (defect) => [getTruckName(defect.vehicleId), describeDefect(t, defect)],
      ),
    },
    {
      path: '/manager/unassigned',
      icon: 'help-circle-outline',
      title: t('unassigned.title'),
      ...summarizeItems(account.openUnassignedDrives, ({ vehicleId, startAt }) => [
        getTruckName(vehicleId),
        formatter.formatDateTime(startAt),
      ]),
    },
    {
      path: `/manager/safety?date=${latestEvent ? formatter.getLogDate(latestEvent.at) : ''}`,
      icon: 'videocam-outline',
      title: t('safety.title'),
      ...summarizeItems(account.safetyEvents, ({ driverId, type }) => [
        getDriverName(driverId),
        t(`safety.types.${type}`),
      ]),
    },
    {
      path: '/manager/fleet?section=sensors',
      icon: 'thermometer-outline',
      title: t('sensors.title'),
      ...summarizeItems(
        account.sensorReadings.filter(({ isInExcursion }) => isInExcursion),
        ({ deviceId, kind, value }) => [
          account.devices.find(({ id }) => id === deviceId)?.name ?? '',
          formatter.formatSensorValue(kind, value),
        ],
      ),
    },
  ];
}
