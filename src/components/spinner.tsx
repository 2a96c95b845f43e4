import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

interface SpinnerProps {
  size?: number;
  color?: string;
  label?: string;
}

export function Spinner({ size = 20, color, label }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={label ?? translate('common.loading')}
      size={size}
      color={color ?? colors.primary}
    />
  );
}
