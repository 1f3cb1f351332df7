import type { Clock } from '@services/AppServices';

const DEFAULT_NOW = '2027-01-11T09:41:00+09:00';

/** Changes only through `setNow` and `advance`. */
export class FakeClock implements Clock {
  private now: number;

  constructor(now: Date | string = DEFAULT_NOW) {
    this.now = new Date(now).getTime();
  }

  getNow(): Date {
    return new Date(this.now);
  }

  setNow(now: Date | string): void {
    this.now = new Date(now).getTime();
  }

  advance(durationMs: number): void {
    this.now += durationMs;
  }
}
