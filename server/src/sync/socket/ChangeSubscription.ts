import { canManage, type User } from '@dutyline/core';
import type { ChannelListener } from '../../infrastructure/database/ChannelListener';

/** Database triggers send `<company id> <audience>`. The audience is `everyone`, `managers`, or a user's or vehicle's id. */
export const CHANGE_CHANNEL = 'change_signals';

/** A signal to a whole company is spread over this time per socket, so that its phones do not all pull at once. */
const SPREAD_PER_SOCKET_MS = 10;

export function listAudiences(user: Pick<User, 'id' | 'role'>, vehicleId: string | null): string[] {
  const audiences = ['everyone', user.id];
  if (vehicleId) audiences.push(vehicleId);
  if (canManage(user.role)) audiences.push('managers');
  return audiences;
}

/** Tells one app when the feed has something new for its user or its vehicle. */
export class ChangeSubscription {
  private readonly unsubscribers: (() => void)[];
  private spreadTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly listener: ChannelListener,
    private readonly user: User,
    vehicleId: string | null,
    private readonly sendSignal: () => void,
  ) {
    this.unsubscribers = listAudiences(user, vehicleId).map((audience) => {
      const isSpread = audience === 'everyone' && !canManage(user.role);
      const onChange = isSpread ? (): void => this.scheduleSignal() : sendSignal;
      return listener.subscribe(CHANGE_CHANNEL, `${user.companyId} ${audience}`, onChange);
    });
  }

  cancel(): void {
    clearTimeout(this.spreadTimer);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  private scheduleSignal(): void {
    const socketCount = this.listener.countSubscribers(CHANGE_CHANNEL, `${this.user.companyId} everyone`);
    this.spreadTimer ??= setTimeout(
      () => {
        this.spreadTimer = undefined;
        this.sendSignal();
      },
      Math.random() * socketCount * SPREAD_PER_SOCKET_MS,
    );
  }
}
