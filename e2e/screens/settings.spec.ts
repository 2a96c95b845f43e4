import { test } from './fixtures';

test('Settings and Account', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner, { notificationPermission: 'requestable' });
  await inspectScreen('notification-permission', phone.getControl('Turn on notifications'));
  await phone.tap('Not now');
  await phone.openTab('Settings');
  await inspectScreen('settings-pushes-off', phone.getText('Push notifications are off'));
  await phone.tap('Turn on');
  await phone.waitForPushToken();
  await inspectScreen('settings', phone.getText('Send test alarm'));
  await phone.tap(/^Send test alarm/);
  await inspectScreen('settings-test-alarm', phone.getText('It arrived on this phone'));
  await phone.tap('Dismiss');
  await phone.tap('Sign out');
  await inspectScreen('settings-sign-out', phone.getText('Sign out?'));
  await phone.tap('Cancel');
  await phone.page.getByTestId('account-row').click();
  await inspectScreen('account', phone.getText('Your devices'));
  await phone.tap('Change your name');
  await inspectScreen('account-rename', phone.getText('Change your name'));
  await phone.tap('Close');
  await phone.tap('Delete account');
  await inspectScreen('account-delete', phone.getText('You’re the only owner of these'));
});

test('Device settings, Channel editor and Members', async ({ demo, openApp, inspectScreen }) => {
  await demo.owner.inviteMember(demo.pumpStation, 'viewer', `night.${demo.viewerEmail}`);
  const phone = await openApp(demo.owner);
  await phone.openDeviceSettings(demo.pumpStation);
  await inspectScreen('device-settings', phone.getText('About this module'));
  await phone.tap(/^Name/);
  await inspectScreen('device-settings-rename', phone.getText('Rename device'));
  await phone.tap('Close');
  await phone.tap('Remove device');
  await inspectScreen('device-settings-remove', phone.getText('Remove Pump station 2?'));
  await phone.tap('Cancel');

  await phone.tap(/^Channel editor/);
  await inspectScreen('channel-editor', phone.getText('Present / Lost'));
  await phone.tap(/Pump 1 Running/);
  await inspectScreen('channel-editor-channel', phone.getText('Colour'));
  await phone.tap('Done');
  await phone.tap('Back');

  await phone.tap(/^Members/);
  await inspectScreen('members', phone.getText('Invited'));
  await phone.tap('Invite member');
  await inspectScreen('members-invite', phone.getControl('Send invitation'));
  await phone.tap('Close');
  await phone.tap(/^Minjun Park/);
  await inspectScreen('members-role', phone.getControl('Remove member'));
  await phone.tap('Remove member');
  await inspectScreen('members-remove', phone.getText('Remove Minjun Park?'));
});

test('Pairing', async ({ demo, openApp, inspectScreen }) => {
  const phone = await openApp(demo.owner);
  await phone.openDeviceSettings(demo.pumpStation);
  await phone.tap(/^Pairing/);
  await inspectScreen('pairing', phone.getText('Operating mode'));
  await phone.tap(/^Wired pair/, 'radio');
  await phone.tap(/^Choose a partner/);
  await inspectScreen('pairing-partner', phone.getControl(/^Reservoir/, 'radio'));
  await phone.tap(/^Reservoir/, 'radio');
  await phone.tap('From partner', 'tab');
  await phone.tap('Fill request drives None');
  await inspectScreen('pairing-output', phone.getControl(/Pump 2/, 'radio'));
  await phone.tap(/Pump 2/, 'radio');
  await inspectScreen('pairing-map', phone.getControl('Fill request drives Pump 2'));
  await phone.tap('Back');
  await inspectScreen('pairing-discard', phone.getText('Discard your changes?'));
  await phone.tap('Keep editing');
  await phone.tap('Review changes');
  await inspectScreen('pairing-review', phone.getText('Save this pairing?'));
  await phone.tap('Save pairing');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.showOutputs();
  await inspectScreen('dashboard-paired', phone.getText('Driven by partner input 2'));
});
