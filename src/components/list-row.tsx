import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { rowStyles } from './row-styles';
import { Text } from './text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** A chip beside the texts. It moves below them when it would take most of the width. */
  accessory?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  testID?: string;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  accessory,
  trailing,
  onPress,
  hasChevron,
  isDestructive = false,
  disabled = false,
  children,
  ...props
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !trailing && !isDestructive);
  const enabledTone = isDestructive ? 'error' : tone;
  const enabledColor = isDestructive ? 'error' : 'text';

  // A disabled row is grey and not translucent, because its text often gives the reason.
  const content = (
    <View style={[rowStyles.row, styles.padding]}>
      {icon ? <IconTile icon={icon} tone={disabled ? 'neutral' : enabledTone} /> : leading}
      <View style={rowStyles.body}>
        <View style={[styles.texts, accessory ? styles.textsWithAccessory : null]}>
          <Text color={disabled ? 'textSecondary' : enabledColor}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text variant="callout" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {accessory}
      </View>
      {trailing}
      {isChevronVisible && !disabled && (
        <Icon name="chevron-right" size={20} color={colors.muted} />
      )}
    </View>
  );

  if (!onPress) {
    return <View {...props}>{content}</View>;
  }
  return (
    <TouchableRipple
      role="button"
      {...props}
      disabled={disabled}
      onPress={onPress}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  texts: { flexGrow: 1, maxWidth: '100%' },
  textsWithAccessory: { flexBasis: '50%' },
  value: { maxWidth: '100%' },
});
