import { nativeNetwork } from '../adapters/native/network';

// NetInfo's own JavaScript runs over a stand-in for its iOS module, which reports no reachability.
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  NativeModules: {
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
  },
  NativeEventEmitter: class {
    addListener() {
      return { remove() {} };
    }
  },
}));

test('NetInfo sends no reachability request to a third party', async () => {
  // A reachability check retries forever. On real timers it would outlive the test and the spy.
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));

  await new Promise(resolve => nativeNetwork.subscribeToConnectivity(resolve));

  expect(fetchSpy).not.toHaveBeenCalled();
});
