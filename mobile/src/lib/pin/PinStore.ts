import { MINUTE_MS, RefusalError, SECOND_MS } from '@dutyline/core';
import type { BaseServices } from '../appServices';
import { enqueueProfileChange } from '../session/enqueueProfileChange';
import { listLocalPayloads } from '../sync/queueRows';
import { hashPin, isPinCorrect } from './pinHash';

const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

interface StoredPin {
  hash: string;
  failureCount: number;
  lockedUntilMs: number;
}

/** Each driver's inspection PIN, which is checked without a network. */
export class PinStore {
  constructor(private readonly services: Pick<BaseServices, 'adapters' | 'clock' | 'database'>) {}

  async hasPin(userId: string): Promise<boolean> {
    return (await this.readPin(userId)) !== null;
  }

  /** Takes effect at once on this phone, and on the driver's other phones after the upload. */
  async changePin(userId: string, pin: string): Promise<void> {
    const hash = hashPin(pin, this.services.adapters.createUuid());
    await enqueueProfileChange(this.services, userId, { inspectionPin: hash });
    await this.writePin(userId, { hash, failureCount: 0, lockedUntilMs: 0 });
  }

  /** Runs `fetchProfile` and stores the PIN in its response, unless this phone has a newer one. */
  async synchronizeWith<Response extends { inspectionPin: string | null }>(
    userId: string,
    fetchProfile: () => Promise<Response>,
  ): Promise<Response> {
    const previousHash = (await this.readPin(userId))?.hash;
    const hasUnsentPin = (await listLocalPayloads(this.services.database, userId, 'profile')).some(
      ({ inspectionPin }) => inspectionPin,
    );
    const response = await fetchProfile();
    const hash = response.inspectionPin;
    if (hash && hash !== previousHash && !hasUnsentPin && (await this.readPin(userId))?.hash === previousHash)
      await this.writePin(userId, { hash, failureCount: 0, lockedUntilMs: 0 });
    return response;
  }

  /** Throws `wrong_pin`, or `pin_locked` during the delay that follows repeated failures. */
  async verifyPin(userId: string, pin: string): Promise<void> {
    const stored = await this.readPin(userId);
    if (!stored) throw new RefusalError('wrong_pin', `user ${userId} has no PIN`);
    const remainingDelayMs = stored.lockedUntilMs - this.services.clock.now();
    if (remainingDelayMs > 0 && remainingDelayMs <= MAX_DELAY_MS)
      throw new RefusalError('pin_locked', `the next attempt is allowed in ${remainingDelayMs} ms`);

    const failureCount = isPinCorrect(pin, stored.hash) ? 0 : stored.failureCount + 1;
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT));
    if (failureCount !== stored.failureCount)
      await this.writePin(userId, {
        ...stored,
        failureCount,
        lockedUntilMs: failureCount < FREE_ATTEMPT_COUNT ? 0 : this.services.clock.now() + delayMs,
      });
    if (failureCount > 0) throw new RefusalError('wrong_pin', 'the PIN is incorrect');
  }

  private async readPin(userId: string): Promise<StoredPin | null> {
    return JSON.parse((await this.services.adapters.secureStorage.getItem(`pin.${userId}`)) ?? 'null');
  }

  private writePin(userId: string, stored: StoredPin): Promise<void> {
    return this.services.adapters.secureStorage.setItem(`pin.${userId}`, JSON.stringify(stored));
  }
}
