import type { Network, Transport } from '../../src/adapters/network';
import { createEmitter } from '../../src/utils/emitter';
import type { FakeStorage } from './storage';

/** Decides the outcome of a request. `forward` sends it to the server. */
export type Interceptor = (request: Request, forward: () => Promise<Response>) => Promise<Response>;

export interface FakeNetwork extends Network {
  setAirplaneMode: (isEnabled: boolean) => void;
  interceptor: Interceptor | null;
}

/** Adds an airplane mode and request interception to `transport`. */
export function createFakeNetwork(
  transport: Transport & Partial<Network>,
  storage: FakeStorage,
): FakeNetwork {
  const modeChanges = createEmitter();
  const isAirplaneMode = () => storage.getItem('airplaneMode') === 'true';

  const network: FakeNetwork = {
    interceptor: null,
    setAirplaneMode(isEnabled) {
      storage.setItem('airplaneMode', String(isEnabled));
      modeChanges.emit();
    },
    async fetch(request, signal) {
      if (isAirplaneMode() || signal.aborted) throw new Error('fetch failed: no connection');
      if (!network.interceptor) return transport.fetch(request, signal);
      return network.interceptor(request, () => transport.fetch(request.clone(), signal));
    },
    openSocket(url, handlers) {
      if (isAirplaneMode()) {
        queueMicrotask(handlers.onClose);
        return { send() {}, close() {} };
      }
      const unsubscribe = modeChanges.subscribe(() => isAirplaneMode() && socket.close());
      const socket = transport.openSocket(url, {
        ...handlers,
        onClose() {
          unsubscribe();
          handlers.onClose();
        },
      });
      return socket;
    },
    subscribeToConnectivity(listener) {
      const subscriptions = [
        modeChanges.subscribe(listener),
        transport.subscribeToConnectivity?.(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
  };
  return network;
}
