import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/components/haptics';
import {
  bannerDismissed,
  messageAnnounced,
  messageOpened,
  type Announcement,
} from '@/store/alarms/announcements-slice';
import { selectAnnouncements } from '@/store/alarms/selectors';

import { useActionEffect } from './use-action-effect';
import { useAppDispatch, useAppSelector } from './use-store';

export const INFO_BANNER_TIMEOUT_MS = 8000;

interface AlarmBannerState {
  /** The newest announcement of severity alarm, or else the newest of all. */
  announcement: Announcement | undefined;
  otherCount: number;
  openAnnouncement: (announcement: Announcement) => void;
  dismissBanner: () => void;
}

/** An alarm stays until it is dismissed, opened or acknowledged. Information times out. */
export function useAlarmBanner(): AlarmBannerState {
  const dispatch = useAppDispatch();
  const announcements = useAppSelector(selectAnnouncements);
  const announcement =
    announcements.find(({ severity }) => severity === 'alarm') ?? announcements[0];

  useActionEffect(messageAnnounced.match, ({ payload: { severity, title, body } }) => {
    playHaptic(severity === 'alarm' ? 'error' : 'warning');
    AccessibilityInfo.announceForAccessibility(`${body}. ${title}`);
  });

  useEffect(() => {
    if (announcement?.severity !== 'info') {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(bannerDismissed()), INFO_BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [announcement, dispatch]);

  return {
    announcement,
    otherCount: Math.max(0, announcements.length - 1),
    openAnnouncement: (openedAnnouncement) => dispatch(messageOpened(openedAnnouncement)),
    dismissBanner: () => dispatch(bannerDismissed()),
  };
}
