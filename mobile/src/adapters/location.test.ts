import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createNativeLocation } from './location';
import { FakeClock } from './testing/FakeClock';
import { FakeLogger } from './testing/FakeLogger';
import { flushPromises } from './testing/flushPromises';
import type { LocationFix, LocationSource } from './types';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location');

const NOTICE = { title: 'Recording', body: 'Dutyline is recording your driving.' };

let clock: FakeClock;
let location: LocationSource;
let fixes: LocationFix[];

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue({ granted: true });
  AppState.currentState = 'active';
  clock = new FakeClock();
  jest.spyOn(clock, 'emitTick');
  location = createNativeLocation(clock, new FakeLogger());
  fixes = [];
  location.subscribeToFixes((fix) => fixes.push(fix));
});

function buildLocation(coords: Partial<Location.LocationObjectCoords> = {}): Location.LocationObject {
  return {
    timestamp: 1_000,
    coords: {
      latitude: 41.88,
      longitude: -87.63,
      accuracy: 10,
      speed: 25,
      heading: 90,
      altitude: null,
      altitudeAccuracy: null,
      ...coords,
    },
  };
}

/** Executes the background task, and resolves to the state of its promise. */
function executeTask(
  data: { locations?: Location.LocationObject[] },
  error: TaskManager.TaskManagerError | null = null,
) {
  const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const execution = executor({ data, error, executionInfo: { eventId: '1', taskName } });
  return Promise.race([execution.then(() => 'resolved'), flushPromises().then(() => 'pending')]);
}

describe('background task', () => {
  it('delivers every fix of a batch with its own time', async () => {
    await executeTask({ locations: [buildLocation(), { ...buildLocation(), timestamp: 11_000 }] });

    expect(fixes.map(({ atMs }) => atMs)).toEqual([1_000, 11_000]);
  });

  it('converts speed from m/s to mph', async () => {
    await executeTask({ locations: [buildLocation({ speed: 26.8224 })] });

    expect(fixes[0]?.speedMph).toBeCloseTo(60);
  });

  it('treats a speed and heading of -1 as unknown', async () => {
    await executeTask({ locations: [buildLocation({ speed: -1, heading: -1 })] });

    expect(fixes).toMatchObject([{ speedMph: null, heading: null }]);
  });

  it.each([
    ['is less accurate than half a mile', buildLocation({ accuracy: 801 })],
    ['comes from a mock provider', { ...buildLocation(), mocked: true }],
  ])('drops a fix that %s', async (_description, invalidLocation) => {
    await executeTask({ locations: [invalidLocation] });

    expect(fixes).toEqual([]);
  });

  it('emits a clock tick when the system reports an error instead of fixes', async () => {
    await executeTask({}, { code: 0, message: 'kCLErrorLocationUnknown' });

    expect(clock.emitTick).toHaveBeenCalledTimes(1);
  });

  it('finishes the first execution after a launch with a screen', async () => {
    expect(await executeTask({ locations: [] })).toBe('resolved');
  });

  it('keeps the first execution after a headless launch pending, on Android only', async () => {
    AppState.currentState = 'background';

    expect(await executeTask({ locations: [] })).toBe(Platform.OS === 'android' ? 'pending' : 'resolved');
  });

  it('finishes later executions after a headless launch', async () => {
    AppState.currentState = 'background';
    await executeTask({ locations: [] });

    expect(await executeTask({ locations: [] })).toBe('resolved');
  });
});

describe('updates', () => {
  it('starts the defined task with the options that keep it running in the background', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);

    await location.startUpdates(NOTICE);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(TaskManager.defineTask).mock.calls[0]?.[0],
      expect.objectContaining({
        pausesUpdatesAutomatically: false,
        foregroundService: {
          notificationTitle: NOTICE.title,
          notificationBody: NOTICE.body,
          killServiceOnDestroy: false,
        },
      }),
    );
  });

  it('rejects while location services are off, so that the caller retries', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

    await expect(location.startUpdates(NOTICE)).rejects.toThrow('location services');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('stops the task only when it is registered: %s', async (isRegistered, expectedCallCount) => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

    await location.stopUpdates();

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('current fix', () => {
  it('prefers a recent position to a new measurement', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation());

    expect(await location.getCurrentFix()).toMatchObject({ lat: 41.88, lon: -87.63 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('is null when the measurement fails', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Current location is unavailable'));

    expect(await location.getCurrentFix()).toBeNull();
  });
});
