import { deviceRoutes } from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import type { AppAdapters } from '../../adapters/types';
import { isFinalRefusal } from '../../api/errors';
import type { CompanyCache } from '../session/CompanyCache';
import type { TokenStore } from '../session/TokenStore';
import type { EngineLink } from './EngineLink';

interface RenewalDependencies {
  adapters: Pick<AppAdapters, 'logger'>;
  companyCache: CompanyCache;
  engineLink: EngineLink;
  tokens: TokenStore;
}

function getSessionId(token: string): string | undefined {
  return jwtDecode<{ sid?: string }>(token).sid;
}

/** Gives each unit that this phone has paired a token of the user's present session. */
export async function renewUnitTokens(
  { adapters, companyCache, engineLink, tokens }: RenewalDependencies,
  userId: string,
): Promise<void> {
  const { devices } = companyCache.getFleet(userId);
  for (const { vehicleId, serial } of engineLink.listUnits()) {
    if (!devices.some((device) => device.vehicleId === vehicleId && device.serial === serial)) continue;
    const [userToken, unitToken] = await Promise.all([tokens.readToken(userId), tokens.readToken(vehicleId)]);
    if (!userToken || (unitToken && getSessionId(unitToken) === getSessionId(userToken))) continue;
    try {
      const { token } = await tokens.createSender(userId)(deviceRoutes.renewUnitToken, { body: { vehicleId, serial } });
      await tokens.saveToken(vehicleId, token);
    } catch (error) {
      // The phone's list of devices can be out of date for a truck that is not selected.
      if (!isFinalRefusal(error)) throw error;
      adapters.logger.logError(`renewing the token of unit ${serial} was refused`, error);
    }
  }
}
