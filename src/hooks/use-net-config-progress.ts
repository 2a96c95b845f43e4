import { useEffect, useState } from 'react';

import { api, type NetConfig, type PendingNetConfig } from '@/api';

import { useIsLive } from './use-connection';
import { useServerTime } from './use-server-time';

const CONFIRMATION_TIMEOUT_MS = 120_000;
const POLLING_INTERVAL_MS = 2000;
const TICK_INTERVAL_MS = 1000;

/** `unknown`: the time is up, but the phone cannot ask the server for the result. */
export type NetConfigOutcome = NetConfig['state'] | 'unknown';

interface NetConfigProgress {
  outcome: NetConfigOutcome;
  ssid: string;
  progress: number;
  remainingSec: number;
}

export function useNetConfigProgress(serial: string, request: PendingNetConfig): NetConfigProgress {
  const isLive = useIsLive();
  const getServerTime = useServerTime();
  const [nowMs, setNowMs] = useState(getServerTime);
  const { data, isFetching, isError } = api.endpoints.getNetConfig.useQueryState({ serial });

  // The cache may still hold the result of an earlier attempt.
  const isCurrent = data && Date.parse(data.requestedAt) >= Date.parse(request.requestedAt);
  const { state, ssid, requestedAt } = isCurrent ? data : { ...request, state: 'pending' as const };
  const elapsedMs = Math.min(Math.max(nowMs - Date.parse(requestedAt), 0), CONFIRMATION_TIMEOUT_MS);
  const isWaiting = state === 'pending' && elapsedMs < CONFIRMATION_TIMEOUT_MS;

  api.endpoints.getNetConfig.useQuerySubscription(
    { serial },
    { pollingInterval: isWaiting && isLive ? POLLING_INTERVAL_MS : 0 },
  );

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(getServerTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting, getServerTime]);

  function getOutcome(): NetConfigOutcome {
    if (state !== 'pending' || isWaiting || (isLive && isFetching)) {
      return state;
    }
    return isLive && !isError ? 'timeout' : 'unknown';
  }

  return {
    outcome: getOutcome(),
    ssid,
    progress: elapsedMs / CONFIRMATION_TIMEOUT_MS,
    remainingSec: Math.ceil((CONFIRMATION_TIMEOUT_MS - elapsedMs) / 1000),
  };
}
