import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, type ToneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  tone?: Tone | ToneColors;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { tones } = useTheme();
  const { foreground, container } = typeof tone === 'string' ? tones[tone] : tone;
  return (
    <View style={[styles.chip, { backgroundColor: container }]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="captionStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
