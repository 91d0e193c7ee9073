import type { Role } from '@dutyline/core';
import type { Href } from 'expo-router';
import type { SessionPreferences } from '../session/sessionState';

/** The set of routes that is reachable. Every other route redirects to the area's home. */
export type AppArea = 'auth' | 'driver' | 'manager' | 'inspection' | 'locked';

export const HOME_PATH_BY_AREA: Record<AppArea, Href> = {
  auth: '/sign-in',
  inspection: '/inspection',
  locked: '/locked',
  driver: '/driver/home',
  manager: '/manager/map',
};

interface NavigationState extends Omit<SessionPreferences, 'operatorId'> {
  role: Role | undefined;
}

export function getAppArea({ role, ownerMode, isInspecting, isLocked }: NavigationState): AppArea {
  if (role === undefined) return 'auth';
  if (isLocked) return 'locked';
  if (isInspecting) return 'inspection';
  if (role === 'owner') return ownerMode === 'drive' ? 'driver' : 'manager';
  return role;
}
