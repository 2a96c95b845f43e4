import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('5. an acknowledged command stays ON and appears in History', async ({
  owner,
  module,
  openApp,
}) => {
  const phone = await openApp(await owner.addMember(module, 'operator', 'Minjun'));
  const spinner = phone.getChannelRow('out', 1).getByRole('progressbar');
  await phone.openDashboard(module);
  await phone.showOutputs();
  await module.setFaults({ commandBehavior: 'holdAck' });

  await phone.tap('Output 1', 'switch');
  await expect(spinner).toBeVisible();
  await module.setFaults({ commandBehavior: 'execute' });

  await expect(spinner).toBeHidden();
  await expect(phone.getControl('Output 1', 'switch')).toBeChecked();
  expect(await module.getState()).toMatchObject({ outputs: 1 });

  // History calls the signed-in user "You", so the name shows on another member's phone.
  const ownerPhone = await openApp(owner);
  await ownerPhone.openDashboard(module);
  await ownerPhone.tap('History');
  const commandRow = ownerPhone.page.getByTestId('event-row').filter({ hasText: 'Output 1 → ON' });
  await expect(commandRow).toContainText('Minjun · confirmed by device');
  await expect(ownerPhone.page.getByTestId('last-operator')).toContainText('Minjun');
});

test('6. an unanswered command reverts after 10 s and is marked timeout', async ({
  owner,
  module,
  openApp,
}) => {
  const phone = await openApp(owner);
  const outputSwitch = phone.getControl('Output 1', 'switch');
  await phone.openDashboard(module);
  await phone.showOutputs();
  await module.setFaults({ commandBehavior: 'ignore' });

  const tapTime = Date.now();
  await outputSwitch.click();

  await expect(outputSwitch).toBeChecked();
  await expect(phone.getText('No response from device')).toBeVisible();
  expect(Date.now() - tapTime).toBeGreaterThanOrEqual(10_000);
  await expect(outputSwitch).not.toBeChecked();
  await expect
    .poll(() => owner.listEvents(module, 'command'))
    .toMatchObject([{ commandResult: 'timeout' }]);
});

test.describe('7. a viewer', () => {
  test('sees no switches', async ({ owner, module, openApp }) => {
    const phone = await openApp(await owner.addMember(module, 'viewer', 'Victor'));

    await phone.openDashboard(module);
    await phone.showOutputs();

    await expect(phone.getControl('Output 1 – OFF')).toBeVisible();
    await expect(phone.page.getByRole('switch')).toHaveCount(0);
  });

  test('is refused by the API with "Monitoring only"', async ({ owner, module }) => {
    const viewer = await owner.addMember(module, 'viewer', 'Victor');
    const command = { cmdId: randomUUID(), outputIndex: 1, value: true };

    const response = await viewer.fetchResponse(
      'POST',
      `/devices/${module.serial}/commands`,
      command,
    );

    expect(response.status).toBe(403);
    expect(await response.json()).toMatchObject({ message: 'Monitoring only' });
    expect(await module.getState()).toMatchObject({ outputs: 0 });
  });
});
