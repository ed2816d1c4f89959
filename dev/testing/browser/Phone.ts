import type { Credentials } from '@kosmark/domain';
import { expect, test, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import type { NamedFile } from '../../adapters/SystemMedia';
import type { PhoneSettings } from '../../preview/phoneSettings';
import { ROOT_DIRECTORY } from './baseConfig';
import { listControlDefects } from './listControlDefects';

const STABLE_DOM_MS = 400;
const STABLE_DOM_TIMEOUT_MS = 4_000;

/** One simulated phone: a page that holds only the app, and the controls of its stand-ins. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.evaluate(
      async credentials => (await window.phoneControls).signIn(credentials),
      { email, password },
    );
  }

  async changeSettings(changes: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(
      async value => (await window.phoneControls).changeSettings(value),
      changes,
    );
  }

  /** Advances the phone's clock and fires the timers that fall due. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate(
      async value => (await window.phoneControls).device.clock.advanceTime(value),
      durationMs,
    );
  }

  /** Storage, files and settings survive. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Presses `button`, which opens the gallery or the document picker, and picks `files`. */
  async chooseFiles(button: Locator, files: NamedFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(
      files.map(({ fileName, bytes }) => ({
        name: fileName,
        mimeType: '',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Answers this phone's requests under `pathPrefix` with `status`, for an error state. */
  async failRequests(pathPrefix: string, status = 503): Promise<void> {
    await this.page.route(this.matchPath(pathPrefix), route => route.fulfill({ status }));
  }

  /** Leaves this phone's requests under `pathPrefix` unanswered, for a loading state. */
  async stallRequests(pathPrefix: string): Promise<void> {
    await this.page.route(this.matchPath(pathPrefix), () => {});
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll();
  }

  /** Writes build/screenshots/<variant>/<name>.png, and fails the test for an inaccessible control. */
  async captureScreenshot(name: string): Promise<void> {
    await this.waitForStableDom();
    await this.page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'build/screenshots', test.info().project.name, `${name}.png`),
      animations: 'disabled',
    });
    expect.soft(await listControlDefects(this.page), `Controls of ${name}`).toEqual([]);
  }

  private matchPath(pathPrefix: string): (url: URL) => boolean {
    return url => url.href.startsWith(this.apiUrl + pathPrefix);
  }

  private async waitForStableDom(): Promise<void> {
    await this.page.evaluate(
      ([stableMs, timeoutMs]) =>
        new Promise(resolve => {
          setTimeout(resolve, timeoutMs);
          let timer = setTimeout(resolve, stableMs);
          new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(resolve, stableMs);
          }).observe(document.body, { subtree: true, childList: true, attributes: true });
        }),
      [STABLE_DOM_MS, STABLE_DOM_TIMEOUT_MS],
    );
  }
}
