import { apiKeyRoutes } from '@dutyline/core';
import { createApiCaller } from '../../dev/api/testAccounts';

export async function addApiKey({ manager }, scope) {
  const id = crypto.randomUUID();
  const { token } = await manager.send(apiKeyRoutes.create, { body: { id, name: 'Payroll', scope } });
  return { ...createApiCaller(manager.httpClient, token), id };
}
