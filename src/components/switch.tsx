import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { opacity, size } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  label: string;
  disabled?: boolean;
  testID?: string;
}

/** The platform's switch. A pressable behind it extends its touch target to 44 pt. */
export function Switch({
  value,
  onValueChange,
  label,
  disabled = false,
  testID,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const color = disabled ? colors.muted : colors.primary;
  // Paper derives the ON track for each platform, but takes the OFF track from outside the theme.
  const trackProps = value ? null : { trackColor: { false: colors.indicatorOff, true: color } };

  return (
    <View style={[styles.target, disabled && styles.disabled]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <PaperSwitch
        {...trackProps}
        accessible
        // Unlike View, the native switch does not translate aria-* props.
        accessibilityLabel={label}
        accessibilityState={{ disabled }}
        color={color}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
});
