import { test } from './fixtures';
import { createEmail } from '../support/account';
import { readSignInCode, SimulatedModule } from '../support/panel';
import type { Phone } from '../support/phone';

async function sendNetworkDetails(phone: Phone) {
  await phone.fillField('Network name (SSID)', 'Pump house');
  await phone.fillField('Password', 'correct horse');
  await phone.tap('Send to device');
}

test('sign-in and an empty account', async ({ openApp, inspectScreen }) => {
  const email = createEmail();
  const phone = await openApp();
  await inspectScreen('sign-in', phone.getControl('Send code'));
  await phone.fillField('Email', 'olivia');
  await phone.tap('Send code');
  await inspectScreen('sign-in-invalid-email', phone.getText('Enter an email address'));
  await phone.requestCode(email);
  await inspectScreen('sign-in-code', phone.getText('Check your email'));
  const code = await readSignInCode(email);
  await phone.fillField('Code', code === '000000' ? '000001' : '000000');
  await inspectScreen('sign-in-wrong-code', phone.getText('Couldn’t sign in'));
  await phone.fillField('Code', code);
  await inspectScreen('sign-in-name', phone.getText('What’s your name?'));
  await phone.fillField('Your name', 'Olivia Hart');
  await phone.tap('Continue');
  await inspectScreen('devices-empty', phone.getText('No devices yet'));
  await phone.openTab('Alarms');
  await inspectScreen('alarms-empty', phone.getText('No alarms'));
});

test('Add device and Wireless setup', async ({ owner, openApp, inspectScreen }) => {
  const module = await SimulatedModule.create();
  const phone = await openApp(owner);
  await phone.tap('Add device');
  await inspectScreen('add-device', phone.getText('Find the label'));
  await phone.submitClaim('RWZZZZZZZZZZ', '123456', 'North pump');
  await inspectScreen('add-device-wrong-code', phone.getText('Code does not match'));
  await phone.submitClaim(module.serial, (await module.getState()).claimCode, 'North pump');
  await inspectScreen('wireless-setup-type', phone.getText('How should it connect?'));
  await phone.tap('Continue');
  await inspectScreen('wireless-setup-details', phone.getText('Enter the Wi-Fi details'));
  await sendNetworkDetails(phone);
  await inspectScreen('wireless-setup-confirmed', phone.getText('Device connected'));
  await phone.tap('Done');

  await module.setFaults({ canJoinNetwork: false });
  await phone.tap('Device settings');
  await phone.tap(/^Wireless setup/);
  await phone.tap('Continue');
  await sendNetworkDetails(phone);
  await inspectScreen('wireless-setup-waiting', phone.getText('Waiting for device…'));
  // The server would give this answer after 120 s.
  const netConfig = await owner.request<object>('GET', `/devices/${module.serial}/net-config`);
  await phone.page.route('**/net-config', (route) =>
    route.fulfill({ json: { ...netConfig, state: 'timeout' } }),
  );
  await inspectScreen('wireless-setup-timeout', phone.getText('The device didn’t connect'));
});
