import { createPastDateSchema, getCalendarDate, type Timestamp } from '@kosmark/domain';
import { z } from 'zod';
import { parseInput } from '../../../shared/errors/validation';

/** A route's schema is fixed at start-up, so the rule that depends on today is checked here. */
export function assertPastDate(input: { date?: string }, now: Timestamp): void {
  parseInput(z.object({ date: createPastDateSchema(getCalendarDate(now)).optional() }), input);
}
