import type { ClockService } from '../../src/services/ClockService';
import { Emitter } from './Emitter';

/** Runs at the pace of `getBaseMs` from any instant, in any zone. */
export class FakeClockService implements ClockService {
  private readonly changes = new Emitter();
  private offsetMs = 0;

  constructor(
    private timeZone: string,
    private readonly getBaseMs: () => number,
  ) {}

  subscribe = this.changes.subscribe;

  getNowMs(): number {
    return this.getBaseMs() + this.offsetMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  /** Lets time pass, which the OS does not announce. */
  advanceTo(nowMs: number): void {
    this.offsetMs = nowMs - this.getBaseMs();
  }

  /** Sets the clock, as the user would in the OS's settings. */
  setNowMs(nowMs: number): void {
    this.advanceTo(nowMs);
    this.changes.emit();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.changes.emit();
  }
}
