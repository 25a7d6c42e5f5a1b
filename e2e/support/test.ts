import type { APIRequestContext, BrowserContext, Page } from '@playwright/test';
import type { HomePlan, SetUpHome } from '@porchlight/dev/homes';
import type { Mail } from '@porchlight/dev/mailbox';
import type { Stack } from '@porchlight/dev/stack';
import type { Guard } from './guard';
import { randomUUID } from 'node:crypto';
import process from 'node:process';
import { test as base, expect } from '@playwright/test';
import { startConsole } from '@porchlight/dev/console/console';
import { setUpHome } from '@porchlight/dev/homes';
import { startStack } from '@porchlight/dev/stack';
import { until } from '@porchlight/dev/until';
import { createGuard } from './guard';

export { expect };

type Session = { token: string };

type Fixtures = {
  /** Each test starts with no hubs, no mail, the real time and a running server. */
  stack: Stack;
  guard: Guard;
  /** Sets a home up, and opens the app as its owner. */
  openHome: <Name extends string = never>(plan?: HomePlan<Name>, path?: string) => Promise<SetUpHome<Name>>;
  /** Opens the app, signed in. */
  openAs: (person: Session, path?: string) => Promise<void>;
  /** The same on a second phone. Null leaves it signed out. */
  openSecondPhone: (person: Session | null, path?: string) => Promise<Page>;
  /** The console's API. A refusal fails the test. */
  consoleApi: APIRequestContext;
  /** The latest such mail, once there is one. */
  mailTo: (address: string, subject?: RegExp) => Promise<Mail>;
};

type WorkerFixtures = { workerStack: Stack; consoleUrl: string };

async function prepare(context: BrowserContext, { stack, guard }: Pick<Fixtures, 'stack' | 'guard'>): Promise<BrowserContext> {
  guard.watch(context);
  await context.addInitScript(url => void Object.assign(globalThis, { PORCHLIGHT_SERVER_URL: url }), stack.url);
  return context;
}

async function open(page: Page, person: Session | null, path = '/'): Promise<void> {
  if (person) {
    // Only on the first load, so that signing out survives a reload.
    await page.addInitScript(({ token, once }) => {
      if (location.protocol === 'http:' && !sessionStorage.getItem(once)) {
        sessionStorage.setItem(once, 'done');
        localStorage.setItem('porchlight.token', token);
      }
    }, {
      token: person.token,
      once: randomUUID(),
    });
  }
  await page.goto(path);
}

export const test = base.extend<Fixtures, WorkerFixtures & { appUrl: string }>({
  appUrl: [
    process.env.E2E_APP ?? '',
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),

  workerStack: [
    async ({ appUrl }, use) => {
      const stack = await startStack({
        env: { CORS_ORIGINS: new URL(appUrl).origin, APP_URL: appUrl },
      });
      await use(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  consoleUrl: [
    async ({ workerStack, appUrl }, use) => {
      const { url, close } = await startConsole(workerStack, {
        welcome: { appUrl, logins: [] },
      });
      await use(url);
      await close();
    },
    { scope: 'worker' },
  ],

  async stack({ workerStack: stack }, use) {
    await use(stack);
    await Promise.all([
      ...stack.hubs.values(),
    ].map(stack.stopHub));
    await stack.setClock(Date.now());
    await stack.startServer();
    stack.mailbox.messages.length = 0;
  },

  async guard({ stack, appUrl }, use) {
    const guard = createGuard([appUrl, stack.url]);
    await use(guard);
    expect(guard.problems(), 'the browser\'s console and requests').toEqual([]);
  },

  async context({ context, stack, guard }, use) {
    await use(await prepare(context, { stack, guard }));
    // Before the stack is tidied, which the app would notice.
    await context.close();
  },

  openAs: ({ page }, use) => use((person, path) => open(page, person, path)),

  openHome: ({ stack, openAs }, use) => use(async (plan, path) => {
    const home = await setUpHome(stack, plan);
    await openAs(home.owner, path);
    return home;
  }),

  async openSecondPhone({ browser, stack, guard }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, path) => {
      const context = await prepare(await browser.newContext(), { stack, guard });
      contexts.push(context);
      const page = await context.newPage();
      await open(page, person, path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async consoleApi({ playwright, consoleUrl }, use) {
    const api = await playwright.request.newContext({ baseURL: consoleUrl, failOnStatusCode: true });
    await use(api);
    await api.dispose();
  },

  mailTo: ({ stack }, use) => use((address, subject) =>
    until(`mail to ${address}`, () => stack.mailbox.messages.findLast(mail => mail.to === address && (subject?.test(mail.subject) ?? true)))),
});
