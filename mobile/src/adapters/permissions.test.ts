import * as Location from 'expo-location';
import { nativePermissions } from './permissions';

jest.mock('expo-location');
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('./systemSwitches', () => ({}));
jest.mock('./bluetooth/bluetoothPermission', () => ({}));

const GRANTED = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;
const DENIED = { ...GRANTED, status: Location.PermissionStatus.DENIED, granted: false };
const UNDETERMINED = { ...DENIED, status: Location.PermissionStatus.UNDETERMINED };

beforeEach(() => jest.resetAllMocks());

it.each<[string, string, Location.LocationPermissionResponse]>([
  ['precise location', 'granted', { ...GRANTED, android: { accuracy: 'fine' } }],
  ['a denial that allows another prompt', 'undetermined', DENIED],
  ['a final denial', 'denied', { ...DENIED, canAskAgain: false }],
  ['approximate location on Android', 'denied', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['approximate location on iOS', 'denied', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  [
    'reduced accuracy before the first prompt',
    'undetermined',
    { ...UNDETERMINED, ios: { scope: 'none', accuracy: 'reduced' } },
  ],
])('maps %s to %s', async (_description, expectedStatus, response) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await nativePermissions.location.getStatus()).toBe(expectedStatus);
});

it('returns the answer to the background prompt once foreground location is granted', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(Location.requestBackgroundPermissionsAsync).mockResolvedValue({ ...DENIED, canAskAgain: false });

  expect(await nativePermissions.backgroundLocation.request()).toBe('denied');
});

it('does not request background location without foreground location', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(DENIED);

  await nativePermissions.backgroundLocation.request();

  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
