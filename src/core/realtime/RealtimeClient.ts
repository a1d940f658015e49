import { AppState } from 'react-native';

import { NETWORK } from '@shared/constants';

import type { ClientCommand, ServerEvent } from '../api';
import type { DeviceServices } from '../services/types';

/** `idle` lasts until the first attempt after `connect` succeeds or fails. */
export type ConnectionStatus = 'idle' | 'online' | 'offline';

interface RealtimeHandlers {
  onEvent(event: ServerEvent): void;
  onStatusChange(status: ConnectionStatus): void;
}

/** Keeps one WebSocket open, and reopens it after a failure, a network change or a foregrounding. */
export class RealtimeClient {
  private token: string | null = null;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** The inactivity timeout while there is a socket, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(
    private readonly services: DeviceServices,
    private readonly handlers: RealtimeHandlers,
  ) {}

  connect(token: string): void {
    this.disconnect();
    this.token = token;
    this.reconnect();

    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        this.reconnect();
      }
    });
    this.unsubscribeCallbacks = [
      () => appStateSubscription.remove(),
      this.services.subscribeToNetwork(isConnected =>
        isConnected ? this.reconnect() : this.abortConnection(),
      ),
    ];
  }

  disconnect(): void {
    this.token = null;
    this.unsubscribeCallbacks.splice(0).forEach(unsubscribe => unsubscribe());
    this.closeSocket();
    this.handlers.onStatusChange('idle');
  }

  /** Skips the remaining backoff delay. Does nothing while a socket is open or opening. */
  reconnect(): void {
    if (!this.token || this.socket) {
      return;
    }
    this.socket = this.services.openWebSocket(
      `${this.services.serverUrl.replace(/^http/, 'ws')}/ws`,
      this.token,
    );
    this.startTimer(() => this.abortConnection(), NETWORK.REQUEST_TIMEOUT_MS);
    this.socket.onopen = () => {
      this.failureCount = 0;
      this.restartInactivityTimeout();
      this.handlers.onStatusChange('online');
    };
    this.socket.onmessage = ({ data }) => {
      this.restartInactivityTimeout();
      this.handlers.onEvent(JSON.parse(data));
    };
    this.socket.onclose = () => this.abortConnection();
    this.socket.onerror = () => this.abortConnection();
  }

  /** Treats the connection as lost and schedules the next attempt. */
  abortConnection(): void {
    if (!this.token) {
      return;
    }
    this.closeSocket();
    const maxDelayMs = Math.min(
      NETWORK.RECONNECT_INITIAL_DELAY_MS * 2 ** this.failureCount,
      NETWORK.RECONNECT_MAX_DELAY_MS,
    );
    this.failureCount += 1;
    this.startTimer(() => this.reconnect(), maxDelayMs * (0.5 + Math.random() / 2));
    this.handlers.onStatusChange('offline');
  }

  sendCommand(command: ClientCommand): void {
    this.socket?.send(JSON.stringify(command));
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      // Closing a socket that is still opening raises an error event.
      this.socket.onerror = () => undefined;
      this.socket.close();
      this.socket = null;
    }
  }

  private restartInactivityTimeout(): void {
    this.startTimer(() => this.abortConnection(), NETWORK.HEARTBEAT_TIMEOUT_MS);
  }

  private startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
