import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Spinner } from '@/components/spinner';
import type { Tone } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import { useCurrentUser } from '@/hooks/use-session';
import { useTestAlarm, type TestAlarmStatus } from '@/hooks/use-test-alarm';
import { translate } from '@/lang';

const APPEARANCES: Record<TestAlarmStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'send-outline', tone: 'primary' },
  sending: { icon: 'send-outline', tone: 'primary' },
  received: { icon: 'check', tone: 'success' },
  emailed: { icon: 'email-check-outline', tone: 'success' },
  pushed: { icon: 'timer-sand', tone: 'warning' },
  unconfirmed: { icon: 'alert-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

export function TestAlarmRow(): ReactElement {
  const isLive = useIsLive();
  const email = useCurrentUser()?.email ?? '';
  const { status, sendAlarm } = useTestAlarm();
  const isSending = status === 'sending';
  return (
    <ListRow
      {...APPEARANCES[status]}
      title={translate('settings.test.send')}
      subtitle={translate(`settings.test.${status}`, { email })}
      aria-live="polite"
      hasChevron={false}
      trailing={isSending && <Spinner />}
      disabled={!isLive || isSending}
      onPress={sendAlarm}
    />
  );
}
