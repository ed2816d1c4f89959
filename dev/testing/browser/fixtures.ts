import type { Role } from '@kosmark/domain';
import { expect, test as baseTest, type BrowserContext } from '@playwright/test';
import type { PhoneSettings } from '../../preview/phoneSettings';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../seed/demoUsers';
import { startTestServer, type TestServer, type TestUser } from '../server/startTestServer';
import { Phone } from './Phone';

/** With neither `role` nor `user`, the phone opens on the sign-in screen. */
interface PhoneOptions extends Partial<PhoneSettings> {
  /** Signs in to the demo division, which all tests share. */
  role?: Role;
  /** Signs in to the server that created this user. */
  user?: TestUser;
  /** The API of a phone that opens signed out. Defaults to the demo division's. */
  apiUrl?: string;
}

interface Fixtures {
  /** An empty division on PostgreSQL, for this test alone. */
  server: TestServer;
  /** Each call opens another phone. An uncaught error on any of them fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export { expect };

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  server: async ({}, provide) => {
    const server = await startTestServer('postgres');
    await provide(server);
    await server.stop();
  },

  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (options = {}) => {
      const { role, user, apiUrl = user?.api.baseUrl ?? `${baseURL}/api`, ...settings } = options;
      const context = await browser.newContext({ reducedMotion: 'reduce' });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.addInitScript(launchOptions => Object.assign(window, { launchOptions }), {
        apiUrl,
        settings,
      });
      await page.goto('/phone.html');

      const phone = new Phone(page, apiUrl);
      const credentials = user ?? (role && { ...DEMO_LOGINS[role], password: DEMO_PASSWORD });
      if (credentials) {
        await phone.signIn(credentials);
      }
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
