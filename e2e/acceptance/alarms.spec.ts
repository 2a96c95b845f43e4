import { expect } from '@playwright/test';

import notificationSettings from '@/constants/notifications.json';

import { DEVICE_NAME } from '../support/account';
import { isGrey } from '../support/colors';
import { test } from '../support/fixtures';

// Longer than the outbox sweep and the offline scan, so that a further push would have arrived.
const QUIET_PERIOD_MS = 4000;

test('10. after 60 s without reports the dot turns grey and one push arrives', async ({
  owner,
  module,
  openApp,
}) => {
  const phone = await openApp(owner);
  const card = phone.getDeviceCard(module);
  const dot = card.getByTestId('status-dot');
  await phone.waitForPushToken();
  await module.setInput(1, true);

  await module.setFaults({ linkState: 'silent' });

  const lastReportTime = Date.parse((await owner.getDevice(module)).lastSeenAt ?? '');
  await expect.poll(() => isGrey(dot, 'backgroundColor')).toBe(false);
  await expect(card).toContainText('offline since', { timeout: 80_000 });
  expect(Date.now() - lastReportTime).toBeGreaterThan(59_000);
  expect(await isGrey(dot, 'backgroundColor')).toBe(true);
  await expect.poll(() => module.listPushes()).not.toEqual([]);
  await phone.page.waitForTimeout(QUIET_PERIOD_MS);
  expect(await module.listPushes()).toMatchObject([
    { title: DEVICE_NAME, message: 'Device offline' },
  ]);
});

test.describe('8. with the rule "goes ON, debounce 5 s" and the app in the background', () => {
  test.beforeEach(({ owner, module }) =>
    owner.saveAlarmRule(module, { inputIndex: 2, trigger: 'on', debounceSec: 5 }),
  );

  test('6 s ON produces a push with the alarm sound', async ({ owner, module, openApp }) => {
    const phone = await openApp(owner);
    const token = await phone.waitForPushToken();
    await phone.setForeground(false);

    await module.pulseInput(2, 6);

    await expect(phone.page.getByTestId('system-notification')).toContainText('Input 2 – ON');
    const android = { notification: { channel_id: notificationSettings.channelIds.alarm } };
    expect(await module.listPushes()).toMatchObject([
      { body: { sound: true }, notification: { tokens: [token], priority: 'high', android } },
    ]);
  });

  test('3 s ON produces no push', async ({ owner, module, openApp }) => {
    const phone = await openApp(owner);
    await phone.waitForPushToken();
    await phone.setForeground(false);

    await module.pulseInput(2, 3);

    await expect.poll(() => owner.listEvents(module, 'input')).toHaveLength(2);
    await phone.page.waitForTimeout(2000 + QUIET_PERIOD_MS);
    expect(await module.listPushes()).toEqual([]);
    expect(await owner.listEvents(module, 'alarm')).toEqual([]);
  });
});

test('12. every member sees who acknowledged an alarm and when', async ({
  owner,
  module,
  openApp,
}) => {
  await owner.saveAlarmRule(module, { inputIndex: 2 });
  await module.setInput(2, true);
  const operatorPhone = await openApp(await owner.addMember(module, 'operator', 'Minjun'));
  const otherPhones = [
    await openApp(owner),
    await openApp(await owner.addMember(module, 'viewer', 'Victor')),
  ];
  for (const phone of [operatorPhone, ...otherPhones]) {
    await phone.openTab('Alarms');
    await expect(phone.getText('1 not acknowledged')).toBeVisible();
  }

  await operatorPhone.page.getByTestId('alarm-row').click();

  await expect(operatorPhone.getText(/Acknowledged by you, \d\d:\d\d/)).toBeVisible();
  const [alarm] = await owner.listEvents(module, 'alarm');
  const time = alarm?.ackAt?.slice(11, 16);
  for (const phone of otherPhones) {
    await expect(phone.getText(`Acknowledged by Minjun, ${time}`)).toBeVisible();
  }
});
