import type { ServerSocket } from '@services/AppServices';

/** Connected after `connect` while `canConnect` holds. Events arrive asynchronously. */
export class InMemorySocket implements ServerSocket {
  private listeners: { eventName: string; listener: (...payload: never[]) => void }[] = [];
  private isActive = false;
  private isConnected = false;

  constructor(
    readonly token: string,
    private readonly canConnect: () => boolean,
  ) {}

  on(eventName: string, listener: (...payload: never[]) => void): void {
    this.listeners.push({ eventName, listener });
  }

  off(eventName: string): void {
    this.listeners = this.listeners.filter((entry) => entry.eventName !== eventName);
  }

  connect(): void {
    this.isActive = true;
    this.updateConnection();
  }

  disconnect(): void {
    this.isActive = false;
    this.updateConnection();
  }

  updateConnection(): void {
    const isConnected = this.isActive && this.canConnect();
    if (isConnected !== this.isConnected) {
      this.isConnected = isConnected;
      this.deliverEvent(isConnected ? 'connect' : 'disconnect', []);
    }
  }

  /** Drops the event while the socket is disconnected. */
  sendEvent(eventName: string, ...payload: unknown[]): void {
    if (this.isConnected) {
      this.deliverEvent(eventName, payload);
    }
  }

  private deliverEvent(eventName: string, payload: unknown[]): void {
    void Promise.resolve().then(() => this.listeners.filter((entry) => entry.eventName === eventName).forEach(({ listener }) => listener(...(payload as never[]))));
  }
}
