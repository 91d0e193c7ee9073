import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { bluetoothPermission } from './bluetooth/bluetoothPermission';
import { nativeSystemSwitches } from './systemSwitches';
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

/** Approximate location is off by a mile or more, so it yields no valid fix. Settings can make it precise. */
function requirePreciseLocation(response: Location.LocationPermissionResponse): ExpoPermissionResponse {
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? { granted: false, canAskAgain: false } : response;
}

/** Both platforms grant background location only after foreground location. */
async function requestBackgroundLocation(): Promise<ExpoPermissionResponse> {
  const foreground = await Location.requestForegroundPermissionsAsync();
  return foreground.granted ? Location.requestBackgroundPermissionsAsync() : foreground;
}

export const nativePermissions: Record<PermissionName, Permission> = {
  location: wrapExpoPermission(
    () => Location.getForegroundPermissionsAsync().then(requirePreciseLocation),
    () => Location.requestForegroundPermissionsAsync().then(requirePreciseLocation),
  ),
  backgroundLocation: wrapExpoPermission(Location.getBackgroundPermissionsAsync, requestBackgroundLocation),
  ...nativeSystemSwitches,
  bluetooth: bluetoothPermission,
  notifications: wrapExpoPermission(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
  camera: wrapExpoPermission(ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync),
};
