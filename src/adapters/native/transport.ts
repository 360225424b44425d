import type { Socket, SocketHandlers, Transport } from '../network';

export function attachSocketHandlers(socket: WebSocket, handlers: SocketHandlers): Socket {
  socket.onopen = handlers.onOpen;
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = handlers.onClose;
  return {
    send(text) {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => socket.close(),
  };
}

/** The runtime's own `fetch` and `WebSocket`. */
export const nativeTransport: Transport = {
  fetch: (request, signal) => fetch(request, { signal, credentials: 'omit' }),
  openSocket: (url, handlers) => attachSocketHandlers(new WebSocket(url), handlers),
};
