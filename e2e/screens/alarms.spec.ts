import { expect } from '@playwright/test';

import { test } from './fixtures';

test('an offline device', async ({ demo, openApp, inspectScreen }) => {
  await demo.pumpStation.setFaults({ linkState: 'down' });
  await expect
    .poll(() => demo.owner.getDevice(demo.pumpStation), { timeout: 90_000 })
    .toMatchObject({ online: false, activeAlarmCount: 2 });
  const phone = await openApp(demo.owner);
  await inspectScreen('devices-device-offline', phone.getText('1 offline'));
  await phone.getDeviceCard(demo.pumpStation).click();
  await inspectScreen('dashboard-device-offline', phone.getText('Mains power'));
  await phone.tap(/^Alarms/);
  await inspectScreen('device-alarms-device-offline', phone.getText('Still offline'));
});

test('Alarms and Alarm settings', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner);
  await phone.openTab('Alarms');
  await inspectScreen('alarms', phone.getText('Still High'));
  await demo.pumpStation.setInput(7, true);
  await inspectScreen('alarm-banner', phone.getEnabledBannerButton());
  await phone.tap('Dismiss');
  await phone.tap('Acknowledge all');
  await inspectScreen('alarms-acknowledge-all', phone.getControl('Acknowledge 2 alarms'));
  await phone.tap('Cancel');

  await phone.openTab('Devices');
  await phone.openDeviceSettings(demo.pumpStation);
  await phone.tap(/^Alarm settings/);
  await inspectScreen('alarm-settings', phone.getText('Alarm when High for 5 s'));
  await phone.page.getByTestId('alarm-rule-2').click();
  await inspectScreen('alarm-settings-rule', phone.getText('Delay in seconds'));
});
