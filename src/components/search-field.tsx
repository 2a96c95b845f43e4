import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { radius, size, spacing, typography } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.primary}
        enterKeyHint="search"
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" color={colors.textSecondary} />
      </View>
      {value ? (
        <Touchable
          aria-label={translate('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} color={colors.textSecondary} />
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: size.touchTarget,
    paddingHorizontal: size.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  searchIcon: { position: 'absolute', start: spacing.md, pointerEvents: 'none' },
  clearButton: {
    position: 'absolute',
    end: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
