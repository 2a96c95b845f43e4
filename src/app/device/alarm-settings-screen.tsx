import type { ReactElement } from 'react';

import { AlarmRuleList } from '@/components/ui/alarm-settings/alarm-rule-list';
import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function AlarmSettingsScreen({ route }: RootScreenProps<'AlarmSettings'>): ReactElement {
  useScreenTitle(translate('alarms.rules.title'));
  return (
    <OwnerGate serial={route.params.serial}>
      {({ serial }) => <AlarmRuleList key={serial} serial={serial} />}
    </OwnerGate>
  );
}
