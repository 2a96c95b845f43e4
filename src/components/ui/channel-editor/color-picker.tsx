import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CHANNEL_PALETTE, getChannelColors } from '@/constants/channel-colors';
import { opacity, radius, size, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

interface ColorPickerProps {
  color: string;
  onChange: (color: string) => void;
  disabled: boolean;
}

export function ColorPicker({ color, onChange, disabled }: ColorPickerProps): ReactElement {
  const theme = useTheme();

  function selectColor(hex: string): void {
    playHaptic('selection');
    onChange(hex);
  }

  return (
    <View style={styles.picker}>
      <Text variant="captionStrong" color="textSecondary" style={styles.label}>
        {translate('channels.color')}
      </Text>
      <View
        role="radiogroup"
        aria-label={translate('channels.color')}
        style={[styles.swatches, disabled && styles.disabled]}
      >
        {CHANNEL_PALETTE.map(({ name, hex }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={translate(`channels.colors.${name}`)}
            aria-checked={hex === color}
            disabled={disabled}
            onPress={() => selectColor(hex)}
            style={[styles.swatch, { backgroundColor: getChannelColors(hex, theme).foreground }]}
          >
            {hex === color && <Icon name="check" color={theme.colors.onPrimary} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  swatches: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 360 },
  disabled: { opacity: opacity.disabled },
  swatch: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
