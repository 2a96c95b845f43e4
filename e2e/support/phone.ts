import { expect, type Page } from '@playwright/test';

import type { Channel } from '@/api';

import { readSignInCode, type SimulatedModule } from './panel';
import type { PhoneNetwork } from './phone-network';

type Role = Parameters<Page['getByRole']>[0];

/** One installation of the app: a browser context with its own storage and network. */
export class Phone {
  /** The token that the server last accepted from this phone. */
  private pushToken: string | undefined;

  constructor(
    readonly page: Page,
    readonly network: PhoneNetwork,
  ) {
    page.on('response', (response) => {
      const request = response.request();
      if (request.method() === 'PUT' && request.url().endsWith('/me/push-token') && response.ok()) {
        this.pushToken = request.postDataJSON().token;
      }
    });
  }

  /** Skips the screens that stay mounted below the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getDeviceCard({ serial }: SimulatedModule) {
    return this.page.getByTestId(`device-card-${serial}`);
  }

  getChannelRow(kind: Channel['kind'], index: number) {
    return this.page.getByTestId(`channel-row-${kind}-${index}`);
  }

  /** The alarm banner enables its button after a moment, so that a stray tap cannot acknowledge. */
  getEnabledBannerButton() {
    return this.page
      .getByTestId('alarm-banner')
      .getByRole('button', { name: 'Acknowledge', disabled: false });
  }

  async tap(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async openTab(name: 'Devices' | 'Alarms' | 'Settings') {
    await this.tap(new RegExp(`^${name}`), 'tab');
  }

  /** Waits until the dashboard is live. */
  async openDashboard(module: SimulatedModule) {
    await this.getDeviceCard(module).click();
    await expect(this.page.getByTestId('status-card')).toContainText('Online');
    await expect(this.getChannelRow('in', 1)).toBeVisible();
  }

  /** A tablet shows the outputs without a tab. */
  async showOutputs() {
    if (!(await this.getChannelRow('out', 1).isVisible())) {
      await this.tap(/^Outputs/, 'tab');
    }
    await expect(this.getChannelRow('out', 1)).toBeVisible();
  }

  async openDeviceSettings(module: SimulatedModule) {
    await this.openDashboard(module);
    await this.tap('Device settings');
  }

  async submitClaim(serial: string, claimCode: string, name: string) {
    await this.fillField('Serial number', serial);
    await this.fillField('Claim code', claimCode);
    await this.fillField('Device name', name);
    await this.tap('Add device');
  }

  async requestCode(email: string) {
    await this.fillField('Email', email);
    await this.tap('Send code');
    await expect(this.getText('Check your email')).toBeVisible();
  }

  async signIn(email: string) {
    await this.requestCode(email);
    await this.fillField('Code', await readSignInCode(email));
  }

  async signOut() {
    await this.openTab('Settings');
    await this.tap('Sign out');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(this.getControl('Send code')).toBeVisible();
    this.pushToken = undefined;
  }

  async waitForPushToken() {
    await expect.poll(() => this.pushToken).toBeDefined();
    return this.pushToken;
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  async enableAirplaneMode() {
    this.network.disconnect();
    await this.page.context().setOffline(true);
  }

  /** Returns the bytes of the app's SQLite files as text, so that erased rows must be really gone. */
  readDatabaseFiles() {
    return this.page.evaluate(async () => {
      let text = '';
      const directories = [await navigator.storage.getDirectory()];
      for (const directory of directories) {
        for await (const handle of directory.values()) {
          if (handle.kind === 'directory') {
            directories.push(handle);
          } else {
            text += await (await handle.getFile()).text();
          }
        }
      }
      return text;
    });
  }

  /** Retries also when a read fails because the app is writing the file. */
  async expectCacheToHold(text: string, isExpected = true) {
    await expect(async () => {
      expect((await this.readDatabaseFiles()).includes(text)).toBe(isExpected);
    }).toPass();
  }
}
