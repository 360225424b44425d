import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { getTestServer, type Login } from '../../dev/testServer';

export { expect };

type Credentials = Pick<Login, 'email' | 'password'>;
type ControlRole = Parameters<Page['getByRole']>[0];

interface Fixtures {
  /** Opens the app on a new device and, given credentials, signs in and waits for the first sync. */
  openDevice: (credentials: Credentials | null, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async openDevice({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (credentials, options) => {
      const context = await browser.newContext({
        baseURL: String(process.env.PREVIEW_URL),
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(url => (globalThis.testApiBaseUrl = url), getTestServer().url);
      const page = await context.newPage();
      page.on('pageerror', error =>
        expect.soft(error, 'uncaught error in the app').toBeUndefined(),
      );
      await page.goto('/');
      if (credentials) await signIn(page, credentials);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressControl(page, 'Sign in');
  await waitUntilSynced(page);
}

/** Excludes the other tabs and the screens below the current one, which stay mounted. */
function restrictToCurrentScreen(locator: Locator): Locator {
  return locator.and(locator.page().locator(':visible:not([inert] *)'));
}

export function getText(page: Page, text: string | RegExp): Locator {
  return restrictToCurrentScreen(page.getByText(text, { exact: true }));
}

export function getControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return restrictToCurrentScreen(page.getByRole(role, { name, exact: true }));
}

export function pressControl(page: Page, name: string | RegExp, role?: ControlRole): Promise<void> {
  return getControl(page, name, role).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
  return restrictToCurrentScreen(field).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByLabel(name, { exact: true }).and(page.locator('a:visible')).click();
}

export function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  return page.evaluate(value => fakeAdapters.network.setAirplaneMode(value), isEnabled);
}

export function waitUntilSynced(page: Page): Promise<void> {
  return expect(getControl(page, 'Synced')).toBeVisible();
}
