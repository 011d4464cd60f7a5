import type { Clock } from '../src/adapters/clock.ts';
import { addMilliseconds } from '../src/domain/calendar.ts';

/** Returns the same time until `setTime` or `advance` changes it. */
export class MovableClock implements Clock {
  constructor(private time: Date) {}

  getTime(): Date {
    return this.time;
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advance(durationMs: number): void {
    this.time = addMilliseconds(this.time, durationMs);
  }
}
