import type { ReactElement } from 'react';

import { LargeTitle } from '@/components/large-title';
import { Screen } from '@/components/screen';
import { AlarmList } from '@/components/ui/alarms/alarm-list';
import { useAlarmSummary } from '@/hooks/use-alarm-list';
import { translate } from '@/lang';

export function AlarmsScreen(): ReactElement {
  const summary = useAlarmSummary();
  return (
    <Screen isTopLevel>
      <AlarmList header={<LargeTitle title={translate('alarms.title')} subtitle={summary} />} />
    </Screen>
  );
}
