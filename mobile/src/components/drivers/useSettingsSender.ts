import { companyRoutes, type User, type UserSettings } from '@dutyline/core';
import { useMutationSender } from '../../hooks/useServerQuery';

/** Returns a function that changes some of `driver`'s settings. */
export function useSettingsSender({ id }: User): (settings: Partial<UserSettings>) => Promise<unknown> {
  const sendMutation = useMutationSender();
  return (body) => sendMutation(companyRoutes.updateUser, { params: { id }, body });
}
