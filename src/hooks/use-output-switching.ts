import { useState } from 'react';

import type { Channel } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { appBackgrounded } from '@/store/actions';
import { sendCommand } from '@/store/commands/thunks';

import { useActionEffect } from './use-action-effect';
import { useAppDispatch } from './use-store';

export interface SwitchRequest {
  channel: Channel;
  value: boolean;
}

interface OutputSwitching {
  /** The request for a critical output that awaits confirmation. */
  unconfirmedRequest: SwitchRequest | null;
  requestSwitch: (request: SwitchRequest) => void;
  confirmSwitch: () => void;
  cancelSwitch: () => void;
}

function useSwitchOutput(): (request: SwitchRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async ({ channel, value }) => {
    playHaptic('impact');
    const outcome = await dispatch(
      sendCommand({ serial: channel.deviceId, outputIndex: channel.index, value }),
    );
    if (outcome.type === 'acked') {
      playHaptic('success');
    } else if (outcome.type !== 'alreadyPending' && outcome.type !== 'signedOut') {
      playHaptic('error');
      showToast({
        title:
          outcome.type === 'refused'
            ? getErrorMessage(outcome.error)
            : translate(`dashboard.command.${outcome.type}`),
        detail: channel.label,
        icon: outcome.type === 'timeout' ? 'timer-alert-outline' : 'alert-circle-outline',
      });
    }
  };
}

export function useOutputSwitching(): OutputSwitching {
  const switchOutput = useSwitchOutput();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<SwitchRequest | null>(null);

  function requestSwitch(request: SwitchRequest): void {
    if (request.channel.critical) {
      playHaptic('warning');
      setUnconfirmedRequest(request);
    } else {
      void switchOutput(request);
    }
  }

  function cancelSwitch(): void {
    setUnconfirmedRequest(null);
  }

  function confirmSwitch(): void {
    setUnconfirmedRequest(null);
    if (unconfirmedRequest) {
      void switchOutput(unconfirmedRequest);
    }
  }

  // A question that was left open must not be one stray tap away when the user returns.
  useActionEffect(appBackgrounded.match, cancelSwitch);

  return { unconfirmedRequest, requestSwitch, confirmSwitch, cancelSwitch };
}
