import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.clearAllMocks();
  unsubscribe = createDeviceConnectivity().onChange(listener);
});

function emitNetInfoState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

it('turns off the reachability probe', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  // With the probe off, iOS always reports isInternetReachable=false.
  emitNetInfoState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('does not report a switch from Wi-Fi to cellular', () => {
  emitNetInfoState({ isConnected: true, type: 'wifi' });
  emitNetInfoState({ isConnected: true, type: 'cellular' });
  emitNetInfoState({ isConnected: false, type: 'none' });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('refreshes the state when the app enters the foreground', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it('removes both native listeners on unsubscribe', () => {
  unsubscribe();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
