import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, size, spacing } from '@/constants/theme';
import { useAcknowledgement, useCanAcknowledge } from '@/hooks/use-acknowledgement';
import { useAlarmBanner } from '@/hooks/use-alarm-banner';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';
import type { Announcement } from '@/store/alarms/announcements-slice';

/** A tap meant for the screen below, or for the previous alarm, must not acknowledge this one. */
export const ACKNOWLEDGE_DELAY_MS = 700;
const BANNER_MAX_WIDTH = 520;
const APPEARANCES = {
  alarm: { icon: 'bell-ring', background: 'error', foreground: 'onError' },
  info: { icon: 'information', background: 'primary', foreground: 'onPrimary' },
} as const;

function AcknowledgeButton({ announcement }: { announcement: Announcement }): ReactElement | null {
  const styles = useStyles();
  const { eventId, serial, severity } = announcement;
  const canAcknowledge = useCanAcknowledge(serial);
  const { pendingIds, acknowledgeOne } = useAcknowledgement();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ACKNOWLEDGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!canAcknowledge || eventId === null || severity === 'info') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={translate('alarms.acknowledge')}
      disabled={!isEnabled}
      isLoading={pendingIds.includes(eventId)}
      onPress={() => acknowledgeOne(eventId)}
      style={styles.action}
    />
  );
}

export function AlarmBanner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { announcement, otherCount, openAnnouncement, dismissBanner } = useAlarmBanner();
  if (!announcement) {
    return null;
  }
  const { icon, background, foreground } = APPEARANCES[announcement.severity];
  const details = [
    announcement.title,
    announcement.isCleared && translate('alarms.banner.cleared'),
    otherCount > 0 && translate('alarms.banner.moreCount', { count: otherCount }),
  ];

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View
        testID="alarm-banner"
        role="alert"
        style={[styles.banner, { backgroundColor: colors[background] }]}
      >
        <View style={styles.topRow}>
          <Touchable onPress={() => openAnnouncement(announcement)} style={styles.message}>
            <Icon name={icon} size={28} color={colors[foreground]} />
            <View style={styles.texts}>
              <Text variant="headline" color={foreground}>
                {announcement.body}
              </Text>
              <Text variant="caption" color={foreground}>
                {details.filter(Boolean).join(' · ')}
              </Text>
            </View>
          </Touchable>
          <Touchable
            aria-label={translate('alarms.banner.dismiss')}
            onPress={dismissBanner}
            style={styles.dismissButton}
          >
            <Icon name="close" color={colors[foreground]} />
          </Touchable>
        </View>
        <AcknowledgeButton key={announcement.eventId} announcement={announcement} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: BANNER_MAX_WIDTH,
    borderRadius: radius.card,
    boxShadow: `0 8px 24px ${colors.scrim}4D`,
  },
  topRow: { flexDirection: 'row' },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1 },
  dismissButton: { alignItems: 'center', justifyContent: 'center', width: size.row },
  action: {
    minHeight: size.touchTarget,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
