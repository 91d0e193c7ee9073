import { blocksDriving, getLogDate, getUnsafeDrivingKey, HOUR_MS } from '@dutyline/core';
import type { LocalNotification, Unsubscribe } from '../../adapters/types';
import type { AppServices } from '../appServices';
import { runInBackground } from '../backgroundWork';
import { describeDefect, readVehicleDefects } from '../dvir/defects';
import { listAccounts } from '../session/sessionState';
import { RetryingTask } from '../sync/RetryingTask';

type PresentNotification = (notification: LocalNotification) => void;

/** Returns a function that shows a notification: silently in the sleeper berth, and after inspection mode has ended. */
function createPresenter({ adapters, session, dutyTracker }: AppServices): PresentNotification {
  const heldNotifications: LocalNotification[] = [];
  const presentNotification: PresentNotification = (notification) => {
    if (session.store.getState().isInspecting) heldNotifications.push(notification);
    else
      runInBackground(
        adapters.notifications.present({
          ...notification,
          isSilent: dutyTracker.store.getState().operatorStatus === 'SB',
        }),
      );
  };
  session.store.subscribe(() => heldNotifications.splice(0).forEach(presentNotification));
  return presentNotification;
}

/** Keeps the push gateway registered with the present token of each signed-in user. */
function registerPushUsers({ adapters, session, tokens }: AppServices): void {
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
  const task = new RetryingTask(adapters.clock, updateRegistrations, HOUR_MS);
  adapters.clock.subscribeToTicks(() => void task.runIfDue());
  session.store.subscribe(() => task.forceRun());
  tokens.subscribeToNewTokens(() => task.forceRun());
  void task.runIfDue();
}

/** Prompts the driver also when the app is not on the screen. */
function announceDutyPrompts(
  { dutyTracker, locationTracker, i18n: { t } }: AppServices,
  presentNotification: PresentNotification,
): void {
  const announcePrompt = (id: 'stopped' | 'personal' | 'unidentified' | 'suspended'): void =>
    presentNotification({ id, title: t(`driving.${id}.title`), body: t(`driving.${id}.text`), path: '/' });

  locationTracker.store.subscribe(({ hasStartFailed }, previous) => {
    if (hasStartFailed && !previous.hasStartFailed) announcePrompt('suspended');
  });
  dutyTracker.store.subscribe((view, previous) => {
    if (view.operatorId === null && view.isMoving && !previous.isMoving) announcePrompt('unidentified');
    if (view.operatorId !== null && view.stopDeadlineMs !== null && previous.stopDeadlineMs === null)
      announcePrompt('stopped');
    if (view.needsPcConfirmation && !previous.needsPcConfirmation) announcePrompt('personal');
  });
}

async function announceUnsafeDefects(
  { clock, database, dutyTracker, i18n: { t }, session }: AppServices,
  presentNotification: PresentNotification,
): Promise<void> {
  const { account } = session.store.getState();
  const { operatorId, equipment } = dutyTracker.store.getState();
  if (!account) return;
  for (const defect of (await readVehicleDefects(database, account, equipment.vehicle?.id)).filter(blocksDriving)) {
    const id = getUnsafeDrivingKey(defect.id, operatorId, getLogDate(clock.now(), account.company.timezone));
    presentNotification({ id, title: t('dvir.unsafeTruck'), body: describeDefect(t, defect), path: '/driver/dvir' });
  }
}

export function connectNotifications(services: AppServices): void {
  const { adapters, i18n, queryClient, sync } = services;
  const setChannelNames = (): void =>
    void runInBackground(
      adapters.notifications.createChannels({
        alerts: i18n.t('warnings.channel'),
        silent: i18n.t('warnings.silentChannel'),
      }),
    );
  setChannelNames();
  i18n.on('languageChanged', setChannelNames);

  const presentNotification = createPresenter(services);
  adapters.pushGateway.onMessage(({ deduplicationKey, title, body, path }) => {
    presentNotification({ id: deduplicationKey, title, body, path });
    void sync.pullNow();
    void queryClient.invalidateQueries({ queryKey: ['server'] });
  });
  registerPushUsers(services);
  announceDutyPrompts(services, presentNotification);
  services.dutyTracker.store.subscribe((view, previous) => {
    if (view.isMoving && !previous.isMoving) runInBackground(announceUnsafeDefects(services, presentNotification));
  });
}
