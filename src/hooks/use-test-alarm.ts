import { useState } from 'react';

import type { Delivery } from '@/api';
import { translate } from '@/lang';
import { isMessageDelivered } from '@/store/alarms/announcements-slice';
import { sendTestAlarm } from '@/store/alarms/thunks';

import { useActionEffect } from './use-action-effect';
import { useFailureToast } from './use-failure-toast';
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
  const showFailure = useFailureToast();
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
      showFailure(translate('settings.test.requestFailed'), error);
    }
  }

  return { status, sendAlarm };
}
