import { test as base, expect } from '@playwright/test';

import { Account } from './account';
import type { SimulatedModule } from './panel';
import { Phone } from './phone';
import { PhoneNetwork } from './phone-network';
import { APP_URL } from './urls';

interface PhoneOptions {
  notificationPermission?: 'granted' | 'denied' | 'requestable';
  /** The phone's clock starts here and runs on. */
  clockTime?: Date;
}

interface Fixtures {
  /** A new user without devices, unless the test also asks for `module`. */
  owner: Account;
  /** An online module that `owner` has claimed, with every channel OFF. */
  module: SimulatedModule;
  /** Opens the app on a new phone, with the session of `account` or signed out. */
  openApp: (account?: Account, options?: PhoneOptions) => Promise<Phone>;
}

function buildStorageState(account: Account | undefined, options: PhoneOptions) {
  const localStorage = [
    { name: 'notificationPermission', value: options.notificationPermission ?? 'granted' },
    ...(account ? [{ name: 'sessionToken', value: account.session.token }] : []),
  ];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  owner: async ({}, provide) => provide(await Account.create('Olivia')),

  module: async ({ owner }, provide) => provide(await owner.claimModule()),

  openApp: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account, options = {}) => {
      const network = new PhoneNetwork();
      const context = await browser.newContext({
        proxy: await network.start(),
        storageState: buildStorageState(account, options),
      });
      if (options.clockTime) {
        await context.clock.setSystemTime(options.clockTime);
      }
      const phone = new Phone(await context.newPage(), network);
      phones.push(phone);
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await phone.page.goto('/');
      return phone;
    });

    for (const phone of phones) {
      await phone.page.context().close();
      phone.network.stop();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});
