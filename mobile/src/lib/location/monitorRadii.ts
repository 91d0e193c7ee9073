import {
  getLogSettings,
  getValidFix,
  isOutsideRadius,
  listActiveRadii,
  type Account,
  type ExemptionRadius,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import { DUTY_EVENTS_TOPIC } from '../database/eventRows';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readRecentLog } from '../duty-log/readDriverLog';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { Session } from '../session/Session';
import { listDriverAccounts } from '../session/sessionState';
import type { AppClock } from '../time/AppClock';
import type { LocationTracker } from './LocationTracker';

interface MonitorDependencies {
  adapters: Pick<AppAdapters, 'logger'>;
  clock: AppClock;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  locationTracker: LocationTracker;
  session: Session;
}

/** Ends short haul and the agricultural exemption where the truck leaves their radius. */
export function monitorRadii({
  adapters,
  clock,
  database,
  dutyTracker,
  locationTracker,
  session,
}: MonitorDependencies): void {
  // Kept in memory, so that an ordinary fix reads nothing.
  const radiiByDriverId = new Map<string, ExemptionRadius[]>();

  const reviewLog = (account: Account): Promise<void> =>
    dutyTracker.observeStoredEvents(async () => {
      const driverId = account.user.id;
      const { events } = await database.runTransaction((reader) => readRecentLog(reader, driverId, clock.now()));
      const radii = listActiveRadii(events, getLogSettings(account), clock.now());
      radiiByDriverId.set(driverId, radii);
      const fix = getValidFix(dutyTracker.getState(), clock.now());
      const exceededRadius = fix && radii.find((radius) => isOutsideRadius(fix, radius));
      return exceededRadius && { type: 'radiusLeft', driverId, exemption: exceededRadius.exemption };
    });

  const reviewLogs = (): void => {
    radiiByDriverId.clear();
    for (const account of listDriverAccounts(session.store.getState())) {
      const { shortHaul, allowedExemptions } = account.user;
      if (shortHaul || allowedExemptions.includes('AGRICULTURAL'))
        runInBackground(adapters.logger, 'checking the exemption radii', reviewLog(account));
    }
  };

  locationTracker.subscribeToFixes((fix) => {
    if ([...radiiByDriverId.values()].flat().some((radius) => isOutsideRadius(fix, radius))) reviewLogs();
  });
  database.subscribeToTopics([DUTY_EVENTS_TOPIC], reviewLogs);
  session.store.subscribe(reviewLogs);
  reviewLogs();
}
