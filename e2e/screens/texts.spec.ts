import { test } from './fixtures';
import { Account, createEmail } from '../support/account';

// Each text has the greatest allowed length: 32 characters for a name, 24 for a label, 20 for a state.
const TEXTS_BY_SCRIPT = {
  longest: {
    name: 'Wasserwerk Mühlenweg Pumpwerk 12',
    displayName: 'Maximiliane Wollenhaupt-Hamacher',
    label: 'Hochwasserschwimmersonde',
    onText: 'Grenzwert übertreten',
    offText: 'Pegel im Normbereich',
  },
  korean: {
    name: '경기도 남양주시 한강 상류 제2 취수장 가압 펌프 제어반실',
    displayName: '상수도 사업본부 시설 관리과 야간 당직 책임자 남궁 민준님',
    label: '지하 집수정 고수위 감지 플로트 스위치 2번',
    onText: '위험 수위 초과 즉시 현장 점검 필요',
    offText: '정상 수위 유지 중 별도 조치 불필요',
  },
};

for (const [script, { name, displayName, ...channel }] of Object.entries(TEXTS_BY_SCRIPT)) {
  test(`${script} texts`, async ({ openApp, inspectScreen }) => {
    const owner = await Account.create(displayName, `facilities.night-shift.${createEmail()}`);
    const module = await owner.claimModule(name);
    await owner.saveChannel(module, { ...channel, kind: 'in', index: 1 });
    await owner.saveChannel(module, { ...channel, kind: 'out', index: 1, critical: true });
    await owner.saveAlarmRule(module, { inputIndex: 1 });
    const phone = await openApp(owner);
    const label = phone.getText(channel.label);
    await phone.openDashboard(module);

    await module.setInput(1, true);
    await inspectScreen(`${script}-alarm-banner`, phone.getEnabledBannerButton());
    await phone.tap('Dismiss');
    await phone.showOutputs();
    await phone.tap(channel.label, 'switch');
    await inspectScreen(`${script}-critical-output`, phone.getControl(/^Switch to/));
    await phone.tap(/^Switch to/);
    await inspectScreen(`${script}-dashboard`, phone.getControl(/, Critical$/));
    await phone.tap(/, Critical$/);
    await inspectScreen(`${script}-channel-detail`, phone.getText(/^Starts?$/));
    await phone.tap('Close');
    await phone.tap('History');
    await inspectScreen(`${script}-history`, label);
    await phone.tap('Back');

    await phone.tap('Device settings');
    await inspectScreen(`${script}-device-settings`, phone.getText('About this module'));
    await phone.tap(/^Channel editor/);
    await label.click();
    await inspectScreen(`${script}-channel-editor`, phone.getText('Colour'));
    await phone.tap('Done');
    await phone.tap('Back');
    await phone.tap(/^Alarm settings/);
    await inspectScreen(`${script}-alarm-settings`, label);
    await phone.tap('Back');
    await phone.tap(/^Members/);
    await inspectScreen(`${script}-members`, phone.getText(displayName));
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Back');

    await inspectScreen(`${script}-devices`, phone.getDeviceCard(module));
    await phone.openTab('Alarms');
    await inspectScreen(`${script}-alarms`, label);
    await phone.openTab('Settings');
    await phone.page.getByTestId('account-row').click();
    await inspectScreen(`${script}-account`, phone.getText('Your devices'));
  });
}
