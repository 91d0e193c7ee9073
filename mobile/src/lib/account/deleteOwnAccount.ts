import { findProfile, profileRoutes, RefusalError, type User } from '@dutyline/core';
import type { BackgroundService } from '../background/BackgroundService';
import type { DutyTracker } from '../duty-tracking/DutyTracker';
import type { PinStore } from '../pin/PinStore';
import type { Session } from '../session/Session';
import type { TokenStore } from '../session/TokenStore';
import type { SyncEngine } from '../sync/SyncEngine';

interface DeletionDependencies {
  backgroundService: BackgroundService;
  dutyTracker: DutyTracker;
  pins: PinStore;
  session: Session;
  sync: SyncEngine;
  tokens: TokenStore;
}

/** Deletes the signed-in user's account. Nobody could close their log afterwards, so they must be off duty. */
export async function deleteOwnAccount(
  { backgroundService, dutyTracker, pins, session, sync, tokens }: DeletionDependencies,
  user: User,
  password: string,
): Promise<void> {
  const status = findProfile(dutyTracker.getState(), user.id)?.status ?? 'OFF';
  if (status !== 'OFF') throw new RefusalError('off_duty_required', `status must be OFF, received ${status}`);

  await sync.syncNow();
  await tokens.createSender(user.id)(profileRoutes.delete, { body: { password } });
  await session.signOut(user.id);
  await pins.deletePin(user.id);
  if (!session.store.getState().account) await backgroundService.setTurnedOff(true);
}
