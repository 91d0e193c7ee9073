import * as Location from 'expo-location';
import type { Permission, PermissionName, PermissionStatus } from './types';

interface ExpoPermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

function convertResponse({ granted, canAskAgain }: ExpoPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function wrapExpoPermission(
  getResponse: () => Promise<ExpoPermissionResponse>,
  requestResponse: () => Promise<ExpoPermissionResponse>,
): Permission {
  return {
    getStatus: () => getResponse().then(convertResponse),
    request: () => requestResponse().then(convertResponse),
  };
}

export const nativePermissions: Record<PermissionName, Permission> = {
  location: wrapExpoPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
};
