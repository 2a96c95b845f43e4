import type { ReactElement } from 'react';

import { playHaptic } from '@/components/haptics';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Switch } from '@/components/switch';
import { usePushSettings } from '@/hooks/use-push-settings';
import { translate } from '@/lang';

import { TestAlarmRow } from './test-alarm-row';

function PermissionRow(): ReactElement {
  const { permission, changePermission } = usePushSettings();
  const isGranted = permission === 'granted';
  return (
    <ListRow
      icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
      tone={isGranted ? 'primary' : 'neutral'}
      title={translate('settings.notifications')}
      subtitle={translate(
        permission === 'requestable'
          ? 'settings.notificationsRequestHint'
          : 'settings.notificationsHint',
      )}
      value={permission ? translate(isGranted ? 'common.on' : 'common.off') : undefined}
      onPress={changePermission}
    />
  );
}

function SoundRow(): ReactElement {
  const { isSoundOn, setSoundOn } = usePushSettings();
  const label = translate('settings.sound');

  function handleChange(value: boolean): void {
    playHaptic('selection');
    setSoundOn(value);
  }

  return (
    <ListRow
      icon={isSoundOn ? 'volume-high' : 'volume-off'}
      tone={isSoundOn ? 'primary' : 'neutral'}
      title={label}
      subtitle={translate(isSoundOn ? 'settings.soundOnHint' : 'settings.soundOffHint')}
      trailing={<Switch label={label} value={isSoundOn} onValueChange={handleChange} />}
    />
  );
}

export function NotificationSection(): ReactElement {
  return (
    <Section title={translate('settings.alarmSection')}>
      <PermissionRow />
      <SoundRow />
      <TestAlarmRow />
    </Section>
  );
}
