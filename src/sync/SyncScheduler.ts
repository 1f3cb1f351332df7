import { createStore } from 'zustand/vanilla';
import { ApiError } from '@api/ApiError';
import type { AppServices, ServerSocket, Unsubscribe } from '@services/AppServices';
import type { SyncEngine } from './SyncEngine';

export interface ConnectionStatus {
  isOnline: boolean;
  /** The device's connectivity when the last attempt failed, or null if it succeeded. */
  lastFailure: 'online' | 'offline' | null;
}

const POLL_INTERVAL_MS = 5_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Decides when the engine syncs: on request, on socket events, after a failure, and by polling. */
export class SyncScheduler {
  readonly status = createStore<ConnectionStatus>(() => ({ isOnline: true, lastFailure: null }));
  private isRunning = false;
  private isSocketConnected = false;
  private failureCount = 0;
  private lastSync: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly engine: Pick<SyncEngine, 'sync'>,
    private readonly socket: ServerSocket,
    private readonly services: Pick<AppServices, 'connectivity' | 'crashReporter'>,
  ) {
    socket.on('changed', () => this.requestSync());
    socket.on('connect', () => this.setSocketConnected(true));
    socket.on('disconnect', () => this.setSocketConnected(false));
  }

  /** Returns the function that stops the scheduler. */
  start(): Unsubscribe {
    this.isRunning = true;
    const unsubscribe = this.services.connectivity.subscribe((isOnline) =>
      this.setOnline(isOnline),
    );
    this.socket.connect();
    this.requestSync();
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
      unsubscribe();
      this.socket.disconnect();
    };
  }

  /** Syncs in the background. `status` reports a failure. */
  requestSync(): void {
    if (this.isRunning) {
      void this.syncNow();
    }
  }

  /** Clears the reported failure, so that the user sees the new attempt. */
  retrySync(): void {
    this.status.setState({ lastFailure: null });
    this.requestSync();
  }

  /** Tries even while offline, because the device's connectivity report can be wrong. */
  syncNow(): Promise<void> {
    clearTimeout(this.timer);
    const sync = this.engine.sync();
    if (sync !== this.lastSync) {
      this.lastSync = sync;
      sync.then(
        () => this.handleSuccess(),
        (error: unknown) => this.handleFailure(error),
      );
    }
    return sync;
  }

  private handleSuccess(): void {
    this.failureCount = 0;
    this.status.setState({ lastFailure: null });
    clearTimeout(this.timer);
    if (!this.isSocketConnected) {
      this.scheduleSync(POLL_INTERVAL_MS);
    }
  }

  private handleFailure(error: unknown): void {
    if (!this.isRunning) {
      return;
    }
    if (this.failureCount === 0 && error instanceof Error && !(error instanceof ApiError)) {
      this.services.crashReporter.recordError(error);
    }
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.status.setState(({ isOnline }) => ({ lastFailure: isOnline ? 'online' : 'offline' }));
    this.scheduleSync(maxDelayMs * (0.5 + Math.random() / 2));
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning) {
      this.timer = setTimeout(() => {
        // Socket.IO does not reconnect by itself after the server refuses or closes the socket.
        this.socket.connect();
        this.requestSync();
      }, delayMs);
    }
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline === this.status.getState().isOnline) {
      return;
    }
    this.status.setState({ isOnline });
    if (isOnline) {
      this.failureCount = 0;
      this.requestSync();
    }
  }

  /** A connection can have missed events, and a disconnection can mean a revoked session. */
  private setSocketConnected(isConnected: boolean): void {
    this.isSocketConnected = isConnected;
    this.requestSync();
  }
}
