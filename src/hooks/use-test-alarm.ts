import { useState } from 'react';

import type { Delivery } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { isMessageDelivered } from '@/store/alarms/announcements-slice';
import { sendTestAlarm } from '@/store/alarms/thunks';

import { useActionEffect } from './use-action-effect';
import { useAppDispatch } from './use-store';

export type TestAlarmStatus =
  'idle' | 'sending' | 'received' | 'pushed' | 'emailed' | 'failed' | 'unconfirmed';

function getDeliveryStatus({ state, transport }: Delivery): TestAlarmStatus {
  if (state === 'sent') {
    return transport === 'push' ? 'pushed' : 'emailed';
  }
  return state === 'failed' ? 'failed' : 'unconfirmed';
}

export function useTestAlarm(): { status: TestAlarmStatus; sendAlarm: () => Promise<void> } {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [status, setStatus] = useState<TestAlarmStatus>('idle');

  useActionEffect(isMessageDelivered, ({ payload }) => {
    if (payload.kind === 'test') {
      setStatus('received');
    }
  });

  async function sendAlarm(): Promise<void> {
    setStatus('sending');
    try {
      const delivery = await dispatch(sendTestAlarm());
      // The push usually arrives before the server reports it as sent.
      setStatus((current) => (current === 'received' ? current : getDeliveryStatus(delivery)));
    } catch (error) {
      setStatus('idle');
      showToast({
        title: translate('settings.test.requestFailed'),
        detail: getErrorMessage(error),
        icon: 'alert-circle-outline',
      });
    }
  }

  return { status, sendAlarm };
}
