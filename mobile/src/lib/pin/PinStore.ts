import { MINUTE_MS, RefusalError, SECOND_MS } from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import { enqueueNow, type EnqueueDependencies } from '../records/enqueueNow';
import { listLocalPayloads } from '../records/queueRows';
import { hashPin, isPinCorrect } from './pinHash';

const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

interface StoredPin {
  hash: string;
  failureCount: number;
  lockedUntilMs: number;
}

interface PinDependencies extends EnqueueDependencies {
  adapters: Pick<AppAdapters, 'createUuid' | 'secureStorage'>;
}

/** Each driver's inspection PIN, which is checked without a network. */
export class PinStore {
  constructor(private readonly dependencies: PinDependencies) {}

  async hasPin(userId: string): Promise<boolean> {
    return (await this.readPin(userId)) !== null;
  }

  /** Takes effect at once on this phone, and on the driver's other phones after the upload. */
  async changePin(userId: string, pin: string): Promise<void> {
    const hash = await hashPin(pin, this.dependencies.adapters.createUuid());
    await enqueueNow(this.dependencies, 'profile', userId, { inspectionPin: hash });
    await this.writePin(userId, { hash, failureCount: 0, lockedUntilMs: 0 });
  }

  /** Call it before a pull. The function that it returns stores the pulled PIN, unless this phone has a newer one. */
  async prepareForPull(userId: string): Promise<(hash: string | null | undefined) => Promise<void>> {
    const previousHash = (await this.readPin(userId))?.hash;
    const unsentChanges = await listLocalPayloads(this.dependencies.database, userId, 'profile');
    const hasUnsentPin = unsentChanges.some(({ inspectionPin }) => inspectionPin);
    return async (hash) => {
      if (!hash || hash === previousHash || hasUnsentPin) return;
      const wasChangedDuringPull = (await this.readPin(userId))?.hash !== previousHash;
      if (!wasChangedDuringPull) await this.writePin(userId, { hash, failureCount: 0, lockedUntilMs: 0 });
    };
  }

  /** Throws `wrong_pin`, or `pin_locked` during the delay that follows repeated failures. */
  async verifyPin(userId: string, pin: string): Promise<void> {
    const stored = await this.readPin(userId);
    if (!stored) throw new RefusalError('wrong_pin', `user ${userId} has no PIN`);
    const remainingDelayMs = stored.lockedUntilMs - this.dependencies.clock.now();
    if (remainingDelayMs > 0 && remainingDelayMs <= MAX_DELAY_MS)
      throw new RefusalError('pin_locked', `the next attempt is allowed in ${remainingDelayMs} ms`);

    if (await isPinCorrect(pin, stored.hash)) {
      if (stored.failureCount > 0) await this.writePin(userId, { ...stored, failureCount: 0, lockedUntilMs: 0 });
      return;
    }
    const failureCount = stored.failureCount + 1;
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT));
    const lockedUntilMs = failureCount < FREE_ATTEMPT_COUNT ? 0 : this.dependencies.clock.now() + delayMs;
    await this.writePin(userId, { ...stored, failureCount, lockedUntilMs });
    throw new RefusalError('wrong_pin', 'the PIN is incorrect');
  }

  deletePin(userId: string): Promise<void> {
    return this.dependencies.adapters.secureStorage.removeItem(`pin.${userId}`);
  }

  private async readPin(userId: string): Promise<StoredPin | null> {
    return JSON.parse((await this.dependencies.adapters.secureStorage.getItem(`pin.${userId}`)) ?? 'null');
  }

  private writePin(userId: string, stored: StoredPin): Promise<void> {
    return this.dependencies.adapters.secureStorage.setItem(`pin.${userId}`, JSON.stringify(stored));
  }
}
