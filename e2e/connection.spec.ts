import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a resumed app is grey from its first frame until traffic returns', async ({
  owner,
  module,
  openApp,
}) => {
  const phone = await openApp(owner);
  // At tablet width the dashboard shows inputs and switches together.
  await phone.page.setViewportSize({ width: 820, height: 1180 });
  await phone.openDashboard(module);
  await phone.setForeground(false);
  phone.network.hold();
  await module.setInput(1, true);
  const recording = await phone.page.evaluateHandle(() => ({
    firstFrame: new Promise((resolve) =>
      document.addEventListener('visibilitychange', () =>
        requestAnimationFrame(() =>
          resolve({
            rowLabel: document.querySelector('[data-testid="channel-row-in-1"] button')?.ariaLabel,
            disabledSwitchCount: document.querySelectorAll('[role="switch"]:disabled').length,
          }),
        ),
      ),
    ),
  }));

  await phone.setForeground(true);

  expect(await recording.evaluate(({ firstFrame }) => firstFrame)).toEqual({
    rowLabel: 'Input 1 – OFF, last known state',
    disabledSwitchCount: 16,
  });
  await expect(phone.getText('Last synced')).toBeVisible();
  await expect(phone.getControl('Output 1', 'switch')).toBeDisabled();

  phone.network.restore();

  await expect(phone.getControl('Input 1 – ON')).toBeVisible();
  await expect(phone.getControl('Output 1', 'switch')).toBeEnabled();
});

test('a command that is held past "No response from device" never switches', async ({
  owner,
  module,
  openApp,
}) => {
  const phone = await openApp(owner);
  await phone.openDashboard(module);
  await phone.showOutputs();
  phone.network.hold();
  await phone.tap('Output 1', 'switch');
  await expect(phone.getText('No response from device')).toBeVisible();

  phone.network.restore();

  await expect
    .poll(() => owner.listEvents(module, 'command'))
    .toMatchObject([{ commandResult: 'timeout' }]);
  expect(await module.getState()).toMatchObject({ outputs: 0 });
});

test('a cold start without a network shows the cached screens and keeps the session', async ({
  owner,
  module,
  openApp,
}) => {
  await owner.saveChannel(module, { kind: 'in', index: 3, label: 'Door', onText: 'Open' });
  await owner.saveAlarmRule(module, { inputIndex: 3 });
  await module.setInput(3, true);
  const phone = await openApp(owner);
  await phone.openTab('Alarms');
  await expect(phone.getText('Door – Open')).toBeVisible();
  await phone.openTab('Devices');
  await phone.openDashboard(module);
  await phone.tap('History');
  await phone.expectCacheToHold('Device connected');

  phone.network.disconnect();
  await phone.page.reload();

  await expect(phone.getText(/Last synced .*\d\d:\d\d/)).toBeVisible();
  await phone.openTab('Alarms');
  await expect(phone.getText('Door – Open')).toBeVisible();
  await phone.openTab('Devices');
  await phone.getDeviceCard(module).click();
  await expect(phone.getControl(/^Door – Open, last known state/)).toBeVisible();
  await phone.tap('History');
  await expect(phone.getText('Device connected')).toBeVisible();
  await phone.tap('Back');
  await phone.showOutputs();
  await expect(phone.getControl('Output 1', 'switch')).toBeDisabled();

  phone.network.restore();

  await expect(phone.getControl('Output 1', 'switch')).toBeEnabled();
});
