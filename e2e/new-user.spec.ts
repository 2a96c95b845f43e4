import { expect } from '@playwright/test';

import { createEmail } from './support/account';
import { test } from './support/fixtures';
import { listMail, SimulatedModule } from './support/panel';
import type { Phone } from './support/phone';

async function signUp(phone: Phone, email: string, displayName: string) {
  await phone.signIn(email);
  await phone.fillField('Your name', displayName);
  await phone.tap('Continue');
}

test('a new user sets up a site, is alarmed, and finds out who stopped the pump', async ({
  openApp,
}) => {
  const module = await SimulatedModule.create();
  const colleagueEmail = createEmail();
  const phone = await openApp(undefined, { notificationPermission: 'requestable' });
  const colleaguePhone = await openApp();

  await test.step('sign up and claim the module, typed in lower case with dashes', async () => {
    const { claimCode } = await module.getState();
    await signUp(phone, createEmail(), 'Olivia');
    await phone.tap('Add device');
    await phone.submitClaim(
      module.serial.toLowerCase().replace(/....\B/g, '$&-'),
      claimCode,
      'Well',
    );
  });

  await test.step("move the module to the site's network", async () => {
    await phone.tap('Continue');
    await phone.fillField('Network name (SSID)', 'Site Wi-Fi');
    await phone.fillField('Password', 'correct horse');
    await phone.tap('Send to device');
    await expect(phone.getText('Device connected')).toBeVisible();
    expect(await module.getState()).toMatchObject({ ssid: 'Site Wi-Fi' });
    await phone.tap('Done');
  });

  await test.step('name the pump and mark it critical', async () => {
    await phone.tap('Device settings');
    await phone.tap(/^Channel editor/);
    await phone.tap(/Output 1\b/);
    await phone.fillField('Label', 'Pump');
    await phone.fillField('ON text', 'Running');
    await phone.fillField('OFF text', 'Stopped');
    await phone.tap('Critical', 'switch');
    await phone.tap('Done');
    await phone.tap('Back');
  });

  await test.step('set an alarm', async () => {
    await phone.tap(/^Alarm settings/);
    await phone.page.getByTestId('alarm-rule-1').click();
    await phone.tap(/^When ON/, 'radio');
    await phone.tap('Save');
    await phone.tap('Back');
  });

  await test.step('invite a colleague', async () => {
    await phone.tap(/^Members/);
    await phone.tap('Invite member');
    await phone.fillField('Email', colleagueEmail.toUpperCase());
    await phone.tap(/^Operator/, 'radio');
    await phone.tap('Send invitation');
    await expect.poll(async () => (await listMail(colleagueEmail))[0]?.body).toContain('Well');
    await signUp(colleaguePhone, colleagueEmail, 'Minjun');
    await expect(phone.getControl(/^Minjun.*Operator/)).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('the colleague starts and stops the pump', async () => {
    await colleaguePhone.openDashboard(module);
    await colleaguePhone.showOutputs();
    for (const stateText of ['Running', 'Stopped']) {
      await colleaguePhone.tap('Pump', 'switch');
      await colleaguePhone.tap(`Switch to ${stateText}`);
      await expect(colleaguePhone.getControl(`Pump – ${stateText}, Critical`)).toBeVisible();
    }
  });

  await test.step('allow notifications, open the alarm from its push and acknowledge it', async () => {
    await phone.tap('Back');
    await phone.tap('Turn on notifications');
    await phone.waitForPushToken();
    await phone.setForeground(false);
    await module.setInput(1, true);
    await phone.page.getByTestId('system-notification').click();
    await phone.setForeground(true);
    await expect(phone.getControl('Acknowledge all')).toBeEnabled();
    await phone.page.getByTestId('alarm-row').click();
    await expect(phone.getText('Acknowledged by you')).toBeVisible();
  });

  await test.step('look up who stopped the pump', async () => {
    await phone.tap('Back');
    await phone.openDashboard(module);
    await phone.tap('History');
    const row = phone.page.getByTestId('event-row').filter({ hasText: 'Pump → Stopped' });
    await expect(row).toContainText('Minjun');
  });
});
