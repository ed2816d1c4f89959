import {
  addDays,
  getCalendarDate,
  getStartOfDay,
  MINUTE_MS,
  type CalendarDate,
} from '@kosmark/domain';
import { sortBy } from 'es-toolkit';
import type { SeedClient } from './SeedClient';

type Action = (client: SeedClient) => Promise<unknown>;

/** Collects the division's past actions in any order, and runs them in order of time. */
export class Timeline {
  private readonly today = getCalendarDate(Date.now());
  private readonly events: { time: number; action: Action }[] = [];

  getDate(daysAgo: number): CalendarDate {
    return addDays(this.today, -daysAgo);
  }

  /** `daysAgo` is at least 1. `hour` is in Indian time and can be fractional. */
  scheduleAction(daysAgo: number, hour: number, action: Action): void {
    const dayStartTime = Date.parse(getStartOfDay(this.getDate(daysAgo)));
    this.events.push({ time: dayStartTime + Math.round(hour * 60) * MINUTE_MS, action });
  }

  async runActions(client: SeedClient): Promise<void> {
    for (const { time, action } of sortBy(this.events, ['time'])) {
      client.time = time;
      await action(client);
    }
  }
}
