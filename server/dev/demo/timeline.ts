import { addMilliseconds, MINUTE_MS, toCancunDate } from '../../src/domain/calendar.ts';
import type { MovableClock } from '../movable-clock.ts';

type Action = () => Promise<unknown>;

/** Runs actions in chronological order, each with `clock` set to its time. */
export class Timeline {
  private readonly events: { time: Date; action: Action }[] = [];
  readonly endDate: string;

  constructor(
    private readonly clock: MovableClock,
    readonly endTime: Date,
  ) {
    this.endDate = toCancunDate(endTime);
  }

  getTimeBeforeEnd(minuteCount: number): Date {
    return addMilliseconds(this.endTime, -minuteCount * MINUTE_MS);
  }

  /** An action after `endTime` never runs. A running action may schedule later ones. */
  schedule(time: Date, action: Action): void {
    if (time > this.endTime) return;
    this.events.push({ time, action });
    this.events.sort((first, second) => first.time.getTime() - second.time.getTime());
  }

  scheduleAfter(delayMs: number, action: Action): void {
    this.schedule(addMilliseconds(this.clock.getTime(), delayMs), action);
  }

  async runEvents(): Promise<void> {
    for (let event = this.events.shift(); event; event = this.events.shift()) {
      this.clock.setTime(event.time);
      await event.action();
    }
    this.clock.setTime(this.endTime);
  }
}
