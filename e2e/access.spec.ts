import { expect } from '@playwright/test';

import { Account, DEVICE_NAME } from './support/account';
import { test } from './support/fixtures';
import { listMail, type SimulatedModule } from './support/panel';

test.beforeEach(({ owner, module }) => owner.saveAlarmRule(module, { inputIndex: 1 }));

test('a removed member loses the open dashboard, its cache and its alarms', async ({
  owner,
  module,
  openApp,
}) => {
  const member = await owner.addMember(module, 'operator', 'Minjun');
  const phone = await openApp(member);
  await phone.openDashboard(module);
  await phone.waitForPushToken();
  await phone.expectCacheToHold(DEVICE_NAME);

  await owner.request('DELETE', `/devices/${module.serial}/members/${member.session.user.id}`);

  await expect(phone.getText('No devices yet — add one')).toBeVisible();
  await phone.expectCacheToHold(DEVICE_NAME, false);
  await phone.expectCacheToHold(module.serial, false);
  await raiseAlarm(owner, module);
  expect(await module.listPushes()).toEqual([]);
  await expect(phone.page.getByTestId('alarm-banner')).toBeHidden();
});

test("a phone that changes users keeps none of the former user's data or alarms", async ({
  owner,
  module,
  openApp,
}) => {
  const nextUser = await Account.create('Victor');
  const phone = await openApp(await owner.addMember(module, 'operator', 'Minjun'));
  await phone.waitForPushToken();
  await phone.expectCacheToHold(DEVICE_NAME);

  await phone.signOut();

  await phone.expectCacheToHold(DEVICE_NAME, false);
  await phone.expectCacheToHold('Minjun', false);

  await phone.signIn(nextUser.session.user.email);
  await phone.waitForPushToken();
  await raiseAlarm(owner, module);

  await expect(phone.getText('No devices yet — add one')).toBeVisible();
  expect(await module.listPushes()).toEqual([]);
  await expect(phone.page.getByTestId('alarm-banner')).toBeHidden();
});

/** Resolves when the alarm has been delivered: `owner` has no phone here, and so gets it by mail. */
async function raiseAlarm(owner: Account, module: SimulatedModule) {
  await module.setInput(1, true);
  await expect
    .poll(async () => (await listMail(owner.session.user.email))[0]?.subject)
    .toContain('Input 1 – ON');
}
