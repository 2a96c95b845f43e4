import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { radius, size, spacing, typography } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';
import { countCharacters } from '@/validation/text';

import { Icon } from './icon';
import { SheetEnteringContext } from './sheet-panel';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer input is kept, because truncation breaks composing keyboards. */
  maxCharacters?: number;
  isSecret?: boolean;
  ref?: Ref<TextInput | null>;
}

function CharacterCounter({
  text,
  maxCharacters,
}: {
  text: string;
  maxCharacters: number;
}): ReactElement {
  const count = countCharacters(text);
  return (
    <Text aria-hidden variant="caption" color={count > maxCharacters ? 'error' : 'textSecondary'}>
      {`${count}/${maxCharacters}`}
    </Text>
  );
}

function FieldMessage({
  error,
  hint,
}: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  const styles = useStyles();
  if (!error && !hint) {
    return null;
  }
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  maxCharacters,
  isSecret = false,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const enclosingSheet = useBottomSheetInternal(true);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isSheetEntering = use(SheetEnteringContext);
  const isInOpenedSheet = enclosingSheet !== null && !isSheetEntering;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  // A keyboard that opens while a sheet slides in leaves the sheet at the wrong offset.
  useEffect(() => {
    if (autoFocus && isInOpenedSheet) {
      inputRef.current?.focus();
    }
  }, [autoFocus, isInOpenedSheet]);

  function handleFocus(event: FocusEvent): void {
    const { target } = event.nativeEvent;
    // A sheet moves above the keyboard only for an input that registers itself as the target.
    enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {maxCharacters ? (
          <CharacterCounter text={inputProps.value} maxCharacters={maxCharacters} />
        ) : null}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox, error ? styles.invalidBox : null]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoFocus={autoFocus && !enclosingSheet}
          cursorColor={colors.primary}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isSecret && !isRevealed}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.editable === false && styles.readOnlyInput, style]}
        />
        {isSecret && (
          <Touchable
            aria-label={translate(isRevealed ? 'common.hideSecret' : 'common.showSecret')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon
              name={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              color={colors.textSecondary}
            />
          </Touchable>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    minHeight: size.control,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // The box's border is the focus indicator, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  readOnlyInput: { color: colors.textSecondary },
  revealButton: { width: size.control, alignItems: 'center', justifyContent: 'center' },
  message: { paddingHorizontal: spacing.xs },
}));
