import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, size, spacing, type ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onError',
  text: 'primary',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isLoading && (
        <View aria-hidden>
          <Spinner color={colors[labelColor]} />
        </View>
      )}
      {icon && !isLoading ? <Icon name={icon} size={20} color={colors[labelColor]} /> : null}
      <Text
        variant={variant === 'text' ? 'label' : 'headline'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  destructive: { backgroundColor: colors.error },
  text: { minHeight: size.touchTarget, minWidth: size.touchTarget, paddingHorizontal: spacing.sm },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
}));
