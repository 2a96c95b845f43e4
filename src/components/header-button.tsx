import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { opacity, radius, size, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 99;

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isPrimary?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export function HeaderButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isPrimary = false,
  isLoading = false,
  disabled = false,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = isPrimary ? colors.onPrimary : colors.text;
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      aria-label={
        hasBadge ? translate('common.labelWithCount', { label, count: badgeCount }) : label
      }
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary, disabled && styles.disabled]}
    >
      {isLoading ? <Spinner color={iconColor} /> : <Icon name={icon} size={24} color={iconColor} />}
      {hasBadge && (
        <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.actions}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
  // The badge stays inside the button's bounds, because the native header clips its items.
  badge: { position: 'absolute', top: 0, end: 0, fontSize: 11, fontWeight: '700' },
  actions: { flexDirection: 'row', gap: spacing.xs },
}));
