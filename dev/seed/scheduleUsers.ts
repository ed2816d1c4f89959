import { bootstrapAdmin } from '../../server/src/features/users';
import {
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DISABLED_OFFICER,
  FIELD_OFFICERS,
  NEW_OFFICER,
  type DemoUser,
} from './demoUsers';
import { createSeedId, type SeedClient } from './SeedClient';
import type { Timeline } from './Timeline';

const DEPLOYMENT_DAYS_AGO = 640;
const NOTIFICATIONS_READ_DAYS_AGO = 4;
const ISSUED_PASSWORD = 'issued-by-the-administrator';

const { admin, reviewer, viewer } = DEMO_LOGINS;

function createUser(client: SeedClient, user: DemoUser, password: string): Promise<void> {
  return client.post(admin, '/users', { ...user, id: createSeedId(user.email), password });
}

export function scheduleUsers(timeline: Timeline): void {
  timeline.scheduleAction(DEPLOYMENT_DAYS_AGO, 10, async client => {
    const now = new Date(client.time).toISOString();
    await bootstrapAdmin(client.options.persistence, { ...admin, password: DEMO_PASSWORD }, now);
    await client.signIn(admin, DEMO_PASSWORD);
  });

  const staff = [reviewer, viewer, ...Object.values(FIELD_OFFICERS)];
  for (const user of [...staff, DISABLED_OFFICER]) {
    timeline.scheduleAction(DEPLOYMENT_DAYS_AGO, 11, async client => {
      await createUser(client, user, ISSUED_PASSWORD);
      await client.signIn(user, ISSUED_PASSWORD);
      await client.post(user, '/auth/password', {
        currentPassword: ISSUED_PASSWORD,
        newPassword: DEMO_PASSWORD,
      });
    });
  }
  timeline.scheduleAction(45, 17, client =>
    client.patch(admin, `/users/${createSeedId(DISABLED_OFFICER.email)}`, { active: false }),
  );
  timeline.scheduleAction(2, 10.5, client => createUser(client, NEW_OFFICER, DEMO_PASSWORD));

  for (const user of [admin, ...staff]) {
    timeline.scheduleAction(NOTIFICATIONS_READ_DAYS_AGO, 9, client =>
      client.post(user, '/notifications/read'),
    );
  }
}
