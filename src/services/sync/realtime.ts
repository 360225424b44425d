import type { Network, Socket } from '../../adapters/network';
import { getRetryDelayMs } from './backoff';

export const HEARTBEAT_INTERVAL_MS = 25_000;

type ServerMessage = { type: 'changed'; cursor: string } | { type: 'pong' };

interface RealtimeOptions {
  network: Network;
  url: string;
  getAccessToken: () => string;
  /** Called with the cursor of the church's latest change. */
  onChange: (cursor: string) => void;
  /** Called when the connection is established or lost, because a change can have been missed. */
  onGap: () => void;
}

/** Keeps a WebSocket open between `connect` and `disconnect`. */
export class RealtimeConnection {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isAuthenticated = false;
  private isAwaitingPong = false;

  constructor(private readonly options: RealtimeOptions) {}

  /** Opens the socket now, without waiting for a scheduled retry, unless it is already open. */
  connect(): void {
    if (this.socket) return;
    const socket = this.options.network.openSocket(this.options.url, {
      onOpen: () => {
        socket.send(JSON.stringify({ type: 'auth', accessToken: this.options.getAccessToken() }));
        socket.send(JSON.stringify({ type: 'ping' }));
      },
      onMessage: text => {
        if (this.socket === socket) this.handleMessage(parseMessage(text));
      },
      onClose: () => {
        if (this.socket === socket) this.reconnect();
      },
    });
    this.socket = socket;
    this.awaitPong();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = null;
    this.isAuthenticated = false;
    socket?.close();
  }

  private handleMessage(message: ServerMessage | null): void {
    if (message?.type === 'changed') this.options.onChange(message.cursor);
    if (message?.type !== 'pong') return;
    this.isAwaitingPong = false;
    if (this.isAuthenticated) return;
    // The first pong confirms the subscription, so a pull from here on misses nothing.
    this.isAuthenticated = true;
    this.failureCount = 0;
    this.options.onGap();
  }

  private awaitPong(): void {
    this.isAwaitingPong = true;
    this.setTimer(HEARTBEAT_INTERVAL_MS, () => {
      if (this.isAwaitingPong) return this.reconnect();
      this.socket?.send(JSON.stringify({ type: 'ping' }));
      this.awaitPong();
    });
  }

  private reconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.setTimer(getRetryDelayMs(this.failureCount), () => this.connect());
    // A request reveals the cause: it refreshes an expired token, or reports lost access.
    if (this.failureCount === 1) this.options.onGap();
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

function parseMessage(text: string): ServerMessage | null {
  try {
    return JSON.parse(text) as ServerMessage;
  } catch {
    return null;
  }
}
