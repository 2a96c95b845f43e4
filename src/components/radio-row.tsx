import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { playHaptic } from './haptics';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...props }: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const selectedColor = props.disabled ? colors.muted : colors.primary;
  const unselectedColor = props.disabled ? colors.surfaceVariant : colors.muted;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : 'neutral'}
      onPress={handlePress}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? selectedColor : unselectedColor}
        />
      }
    />
  );
}
