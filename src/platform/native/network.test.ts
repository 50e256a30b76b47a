import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('reports only changes of connectivity, and runs no reachability test', () => {
  const network = createNetworkMonitor();
  const listener = jest.fn();
  network.subscribe(listener);
  for (const isConnected of [null, true, false, false, true, false]) {
    NetInfo.addEventListener.mock.lastCall[0]({isConnected});
  }

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
  expect(network.isConnected()).toBe(false);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
