import { SECOND_MS, type PushMessage, type PushToken } from '@dutyline/core';
import type { Logger } from '../logging/logger';

const RELAY_TIMEOUT_MS = 10 * SECOND_MS;

/** The operator's own service that forwards a message to the phone platform's push network. */
export interface PushRelay {
  sendPush(pushToken: PushToken, message: PushMessage): Promise<void>;
}

export function createHttpPushRelay(relayUrl: string, logger: Logger): PushRelay {
  return {
    async sendPush(pushToken, message) {
      const response = await fetch(relayUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...pushToken, message }),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status >= 500 || response.status === 429)
        throw new Error(`PUSH_RELAY_URL returned status ${response.status}`);
      // Any other refusal, such as an expired push token, is final.
      if (!response.ok)
        logger.warn({ status: response.status, notificationId: message.id }, 'PUSH_RELAY_URL refused a message');
    },
  };
}
