import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../network';
import { nativeTransport } from './transport';

// NetInfo's reachability check polls a third-party host. This must precede the first listener.
configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: Network = {
  ...nativeTransport,
  subscribeToConnectivity(listener) {
    // NetInfo also reports changes of signal strength, and repeats events.
    let lastConnectivity: string | undefined;
    return addEventListener(({ type, isConnected }) => {
      const connectivity = `${type} ${isConnected}`;
      if (connectivity !== lastConnectivity) listener();
      lastConnectivity = connectivity;
    });
  },
};
