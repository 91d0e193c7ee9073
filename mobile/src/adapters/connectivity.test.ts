import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './connectivity';

let mockEmitState: (state: object) => void;
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn((listener) => (mockEmitState = listener)),
}));

let reportedValues: boolean[];

beforeEach(() => {
  reportedValues = [];
  createNativeConnectivity().subscribe((isConnected) => reportedValues.push(isConnected));
});

it('disables the reachability request to a third-party host', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('treats an unknown state as connected', () => {
  mockEmitState({ type: 'unknown', isConnected: null });

  expect(reportedValues).toEqual([true]);
});

it('reports each change of network', () => {
  mockEmitState({ type: 'wifi', isConnected: true });
  mockEmitState({ type: 'cellular', isConnected: true });
  mockEmitState({ type: 'none', isConnected: false });

  expect(reportedValues).toEqual([true, true, false]);
});

it('does not report a change of signal strength', () => {
  mockEmitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  mockEmitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });

  expect(reportedValues).toEqual([true]);
});
