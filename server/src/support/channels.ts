import type { SupportChannels } from '@dutyline/core';
import type { ServerDependencies } from '../infrastructure/dependencies/ServerDependencies';

export function getSupportChannels({ support, mailer }: ServerDependencies): SupportChannels {
  return { phoneNumbers: support?.phoneNumbers ?? {}, isChatAvailable: Boolean(mailer && support?.emailAddress) };
}
