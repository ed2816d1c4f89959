import type { Timestamp } from '@kosmark/domain';
import { customType } from 'drizzle-orm/pg-core';
import { types } from 'pg';

// `Date` cannot parse an offset with seconds, which Asia/Kolkata has for instants before 1906.
const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

/** A `timestamptz` that reads as the API's ISO 8601 string. */
export const isoTimestamp = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => parseTimestamp(value).toISOString(),
});

/** Options of a `numeric` column that holds an amount or a sum of amounts. */
export const MONEY_COLUMN_OPTIONS = { precision: 20, scale: 2 };
