import type { Unsubscribe } from '../utils/emitter';

export interface Socket {
  /** Does nothing unless the socket is open. */
  send: (text: string) => void;
  close: () => void;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export interface Transport {
  fetch: (request: Request, signal: AbortSignal) => Promise<Response>;
  /** Calls no handler before it has returned. */
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
}

export interface Network extends Transport {
  /** A change is only a hint to try again: the app derives "offline" from its own requests. */
  subscribeToConnectivity: (listener: () => void) => Unsubscribe;
}
