import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ ref, children }) => {
    ref.current = { animateToRegion: mockAnimateToRegion };
    return children;
  }),
  Marker: jest.fn(() => null),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: true } } }));
jest.mock('../map/PinLabel', () => ({ PinLabel: () => null }));
jest.useFakeTimers();

const REGION = { latitude: 41, longitude: -88, latitudeDelta: 2, longitudeDelta: 2 };
const PIN = { id: '1', lat: 41.88, lon: -87.63, label: '101', description: 'Truck 101', color: 'green' };
const MapWithKey = NativeMap!;

function getMarkerProps() {
  return jest.mocked(Marker).mock.lastCall?.[0];
}

beforeEach(() => {
  render(<MapWithKey focusRegion={REGION} pins={[PIN]} />);
  act(() => jest.runOnlyPendingTimers());
  mockAnimateToRegion.mockClear();
});

it('moves to a changed focusRegion', () => {
  screen.rerender(<MapWithKey focusRegion={{ ...REGION, latitude: 35 }} pins={[PIN]} />);

  expect(mockAnimateToRegion).toHaveBeenCalledWith({ ...REGION, latitude: 35 });
});

it('does not move for an equal focusRegion', () => {
  screen.rerender(<MapWithKey focusRegion={{ ...REGION }} pins={[PIN]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('stops taking snapshots of a marker that is drawn', () => {
  expect(getMarkerProps()?.tracksViewChanges).toBe(false);
});

it('takes snapshots again when the color of a pin changes', () => {
  screen.rerender(<MapWithKey focusRegion={REGION} pins={[{ ...PIN, color: 'red' }]} />);

  expect(getMarkerProps()?.tracksViewChanges).toBe(true);
});

it('is null without a map key, on Android only', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: false } } }));

  expect(require('./NativeMap').NativeMap).toEqual(Platform.OS === 'android' ? null : expect.any(Function));
});
