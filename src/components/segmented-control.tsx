import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { playHaptic } from './haptics';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  label: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flex: 1, minHeight: size.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
