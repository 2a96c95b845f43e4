import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  detail,
  action,
}: BannerProps): ReactElement {
  const { foreground, container } = useTheme().tones[tone];
  const textColor = { color: foreground };

  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: container }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" style={textColor}>
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" style={textColor}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, textColor]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  icon: { paddingTop: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  action: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
