import { expect } from '@playwright/test';

import { isGrey } from '../support/colors';
import { test } from '../support/fixtures';

test("4. a renamed input reaches another member's dashboard within 2 s", async ({
  owner,
  module,
  openApp,
}) => {
  const memberPhone = await openApp(await owner.addMember(module, 'viewer', 'Victor'));
  await memberPhone.openDashboard(module);
  const ownerPhone = await openApp(owner);
  await ownerPhone.openDeviceSettings(module);
  await ownerPhone.tap(/^Channel editor/);
  await ownerPhone.tap(/Input 3\b/);

  await ownerPhone.fillField('Label', 'Door');
  await ownerPhone.fillField('ON text', 'Open');
  await ownerPhone.fillField('OFF text', 'Closed');
  await ownerPhone.tap('Done');

  await expect(memberPhone.getControl('Door – Closed')).toBeVisible({ timeout: 2000 });
});

test('9. airplane mode greys the cached states and disables the switches', async ({
  owner,
  module,
  openApp,
}) => {
  await module.setInput(1, true);
  const phone = await openApp(owner);
  const stateText = phone.getChannelRow('in', 1).getByText('ON', { exact: true });
  await phone.openDashboard(module);
  expect(await isGrey(stateText, 'color')).toBe(false);

  await phone.enableAirplaneMode();

  await expect(phone.getText(/Last synced .*\d\d:\d\d/)).toBeVisible();
  await expect(phone.getControl('Input 1 – ON, last known state')).toBeVisible();
  expect(await isGrey(stateText, 'color')).toBe(true);
  await phone.showOutputs();
  await expect(phone.page.getByRole('switch', { disabled: true })).toHaveCount(16);
});

test('11. network-pair mode makes every member a viewer', async ({ owner, module, openApp }) => {
  await owner.claimModule('Reservoir');
  const operatorPhone = await openApp(await owner.addMember(module, 'operator', 'Minjun'));
  const ownerPhone = await openApp(owner);
  for (const phone of [operatorPhone, ownerPhone]) {
    await phone.openDashboard(module);
    await phone.showOutputs();
    await expect(phone.page.getByRole('switch')).toHaveCount(16);
  }

  await ownerPhone.tap('Device settings');
  await ownerPhone.tap(/^Pairing/);
  await ownerPhone.tap(/^Network pair/, 'radio');
  await ownerPhone.tap(/^Choose a partner/);
  await ownerPhone.tap(/^Reservoir/, 'radio');
  await ownerPhone.tap('Review changes');
  await ownerPhone.tap('Save pairing');
  await expect(ownerPhone.getText('Pairing saved')).toBeVisible();
  await ownerPhone.tap('Back');
  await ownerPhone.tap('Back');

  for (const phone of [operatorPhone, ownerPhone]) {
    await expect(phone.getControl('Output 1 – OFF')).toBeVisible();
    await expect(phone.page.getByRole('switch')).toHaveCount(0);
    await phone.tap('Back');
    await expect(phone.getDeviceCard(module)).toContainText('Viewer');
  }
});
