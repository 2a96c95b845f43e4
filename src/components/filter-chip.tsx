import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { opacity, radius, size, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  disabled = false,
}: FilterChipProps): ReactElement {
  const { foreground, container } = useTheme().tones[isSelected ? 'primary' : 'neutral'];
  const visibleIcon = icon ?? (isSelected ? 'check' : undefined);

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={isSelected ? translate('common.selectedOption', { label }) : label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, { backgroundColor: container }]}>
        {visibleIcon ? <Icon name={visibleIcon} size={16} color={foreground} /> : null}
        <Text variant="captionStrong" style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontal scroller that extends through the screen's gutter. */
export function FilterChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
