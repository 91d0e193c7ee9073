import { companyRoutes, MAX_RADIUS_AIR_MILES, terminalRoutes, type User } from '@dutyline/core';
import type { TestAccount } from '../api/testAccounts';

/** Adds a second terminal, and gives three drivers settings of their own. */
export async function seedRules(
  manager: TestAccount,
  [terminalDriver, farmDriver, localDriver]: [User, User, User],
): Promise<void> {
  const { id: terminalId } = await manager.send(terminalRoutes.save, {
    body: {
      id: crypto.randomUUID(),
      name: 'Amarillo',
      address: '400 Example Road, Amarillo, TX',
      timezone: 'America/Chicago',
      dayStartMinute: 720,
    },
  });
  const location = { name: 'Springfield, IL', lat: 39.8, lon: -89.64 };
  await manager.send(companyRoutes.updateUser, {
    params: terminalDriver,
    body: { terminalId, otherCycleRules: ['US60_7', 'TEXAS70_7'] },
  });
  await manager.send(companyRoutes.updateUser, {
    params: farmDriver,
    body: { allowedExemptions: ['AGRICULTURAL', 'BREAK_EXEMPT'] },
  });
  await manager.send(companyRoutes.updateUser, {
    params: localDriver,
    body: { shortHaul: { location, radiusAirMiles: MAX_RADIUS_AIR_MILES } },
  });
}
