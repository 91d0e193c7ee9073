import {
  blocksDriving,
  getCombination,
  getLogDate,
  getUnsafeDrivingKey,
  HOUR_MS,
  isRecordingDrive,
} from '@dutyline/core';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { AppAdapters, Unsubscribe } from '../../adapters/types';
import { runInBackground } from '../../utils/logging';
import { RetryingTask } from '../../utils/RetryingTask';
import type { BackgroundService } from '../background/BackgroundService';
import type { LocalDatabase } from '../database/LocalDatabase';
import { describeDefect, describeUnsafeAsset, readCombinationDefects } from '../defects/defects';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { EngineLink } from '../engine-link/EngineLink';
import type { SensorRecorder } from '../safety/SensorRecorder';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import { listAccounts } from '../session/sessionState';
import type { TokenStore } from '../session/TokenStore';
import type { SyncEngine } from '../sync/SyncEngine';
import type { AppClock } from '../time/AppClock';
import { createPresenter, type PresentNotification } from './createPresenter';
import type { HosMonitor } from './HosMonitor';

interface NotificationDependencies {
  adapters: Pick<AppAdapters, 'clock' | 'lifecycle' | 'logger' | 'notifications' | 'pushGateway'>;
  backgroundService: BackgroundService;
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  engineLink: EngineLink;
  hosMonitor: HosMonitor;
  i18n: I18n;
  queryClient: QueryClient;
  sensorRecorder: SensorRecorder;
  session: Session;
  sync: SyncEngine;
  tokens: TokenStore;
}

/** Keeps the push gateway registered with the present token of each signed-in user. */
function registerPushUsers({ adapters, session, tokens }: NotificationDependencies): void {
  const unregisterByToken = new Map<string, Unsubscribe>();
  const updateRegistrations = async (): Promise<void> => {
    const userTokens = await Promise.all(
      listAccounts(session.store.getState()).map(({ user }) => tokens.readToken(user.id)),
    );
    for (const [token, unregister] of unregisterByToken) {
      if (userTokens.includes(token)) continue;
      unregister();
      unregisterByToken.delete(token);
    }
    for (const token of userTokens) {
      if (token && !unregisterByToken.has(token)) unregisterByToken.set(token, adapters.pushGateway.register(token));
    }
  };
  const task = new RetryingTask(adapters, {
    description: 'registering for push messages',
    operation: updateRegistrations,
    intervalMs: HOUR_MS,
  });
  adapters.clock.subscribeToTicks(() => void task.runIfDue());
  session.store.subscribe(() => void task.forceRun());
  tokens.subscribeToNewTokens(() => void task.forceRun());
  void task.runIfDue();
}

/** Prompts the driver also when the app is not on the screen. */
function announceDutyPrompts(
  { adapters, backgroundService, dutyTracker, engineLink, session, i18n: { t } }: NotificationDependencies,
  presentNotification: PresentNotification,
): void {
  const announcePrompt = (
    id: 'stopped' | 'personal' | 'unidentified' | 'suspended' | 'unpaired' | 'expired' | 'deactivated',
  ): void => presentNotification({ id, title: t(`driving.${id}.title`), body: t(`driving.${id}.text`) });

  engineLink.store.subscribe(({ unit }, previous) => {
    if (unit?.isRevoked && !previous.unit?.isRevoked) announcePrompt('unpaired');
  });
  session.store.subscribe(({ endedSessions }, previous) => {
    const [endedSession] = endedSessions.slice(previous.endedSessions.length);
    if (endedSession && isRecordingDrive(dutyTracker.getState()))
      announcePrompt(endedSession.isDeactivated ? 'deactivated' : 'expired');
  });
  backgroundService.store.subscribe(({ state }, previous) => {
    // On the screen, Home shows the warning.
    if (state === 'failed' && previous.state !== 'failed' && !adapters.lifecycle.isActive())
      announcePrompt('suspended');
  });
  dutyTracker.store.subscribe((view, previous) => {
    if (view.operatorId === null && view.isMoving && !previous.isMoving) announcePrompt('unidentified');
    if (view.operatorId !== null && view.stopDeadlineMs !== null && previous.stopDeadlineMs === null)
      announcePrompt('stopped');
    if (view.needsPcConfirmation && !previous.needsPcConfirmation) announcePrompt('personal');
  });
}

async function announceUnsafeDefects(
  { clock, companyCache, database, dutyTracker, i18n: { t }, session }: NotificationDependencies,
  presentNotification: PresentNotification,
): Promise<void> {
  const { account } = session.store.getState();
  const { operatorId, equipment } = dutyTracker.store.getState();
  if (!account) return;
  const defects = await readCombinationDefects(
    database,
    companyCache.getFleet(account.user.id),
    getCombination(equipment),
  );
  for (const defect of defects.filter(blocksDriving)) {
    const id = getUnsafeDrivingKey(defect.id, operatorId, getLogDate(clock.now(), account.company.timezone));
    presentNotification({
      id,
      title: describeUnsafeAsset(t, defect),
      body: describeDefect(t, defect),
      subject: { kind: 'ownDefect', id: defect.id },
    });
  }
}

export function connectNotifications(dependencies: NotificationDependencies): void {
  const { adapters, i18n, queryClient } = dependencies;
  const setChannelNames = (): void =>
    runInBackground(
      adapters.logger,
      'creating the notification channels',
      adapters.notifications.createChannels({
        alerts: i18n.t('warnings.channel'),
        silent: i18n.t('warnings.silentChannel'),
      }),
    );
  setChannelNames();
  i18n.on('languageChanged', setChannelNames);

  const presentNotification = createPresenter(dependencies);
  adapters.pushGateway.onMessage(({ deduplicationKey, title, body, subject }) => {
    presentNotification({ id: deduplicationKey, title, body, subject });
    void queryClient.invalidateQueries({ queryKey: ['server'] });
    // A trailer's changes are not signalled to its driver.
    if (subject?.kind === 'ownDefect' || subject?.kind === 'ownSensor') void dependencies.sync.pullNow();
  });
  dependencies.hosMonitor.subscribeToNotices(presentNotification);
  dependencies.sensorRecorder.subscribeToNotices(presentNotification);
  registerPushUsers(dependencies);
  announceDutyPrompts(dependencies, presentNotification);
  dependencies.dutyTracker.store.subscribe((view, previous) => {
    if (view.isMoving && !previous.isMoving)
      runInBackground(
        adapters.logger,
        'announcing unsafe defects',
        announceUnsafeDefects(dependencies, presentNotification),
      );
  });
}
