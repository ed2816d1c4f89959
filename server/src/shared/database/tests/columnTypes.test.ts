import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { createEmptyDatabase } from '../../../../../dev/testing/server/testDatabase';
import { createDatabase } from '../connection';
import { attachments } from '../schema';

describe('isoTimestamp on a connection in Asia/Kolkata', () => {
  let database;
  let client;

  beforeAll(async () => {
    database = await createEmptyDatabase();
    client = new Client({ connectionString: database.url });
    await client.connect();
    await client.query("set time zone 'Asia/Kolkata'");
  });

  afterAll(async () => {
    await client.end();
    await database.dropDatabase();
  });

  test.each([
    ['+05:30', '2027-01-08T04:02:00.123Z'],
    ['+05:21:10', '1900-01-02T00:00:00.000Z'],
  ])('reads an instant with the UTC offset %s as %s', async (_offset, instant) => {
    const rows = await createDatabase(client)
      .select({ instant: sql`instant`.mapWith(attachments.capturedAt) })
      .from(sql`cast(${instant} as timestamptz) as instant`);

    expect(rows).toEqual([{ instant }]);
  });
});
