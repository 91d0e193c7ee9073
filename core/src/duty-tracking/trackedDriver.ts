import { isStatusAllowed } from '../accounts';
import { DUTY_STATUSES, type Account, type DutyStatus, type User } from '../schemas';

export interface TrackedDriver extends Pick<User, 'id' | 'firstName' | 'lastName' | 'eldUsername' | 'exemptFlag'> {
  /** Those of PC and YM that the carrier has turned off. */
  forbiddenStatuses: DutyStatus[];
}

export function buildTrackedDriver({ user, company }: Account): TrackedDriver {
  const { id, firstName, lastName, eldUsername, exemptFlag } = user;
  const forbiddenStatuses = DUTY_STATUSES.filter((status) => !isStatusAllowed(status, company, user));
  return { id, firstName, lastName, eldUsername, exemptFlag, forbiddenStatuses };
}
