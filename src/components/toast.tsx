import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 5000;
const TOAST_MAX_WIDTH = 520;
/** Exceeds the height of the tab bar and of a screen's pinned button. */
const TOAST_BOTTOM_OFFSET = 80;

interface ToastMessage {
  title: string;
  detail?: string;
  icon?: IconName;
}

/** `null` removes the current toast. */
type ShowToast = (message: ToastMessage | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

const ToastPositionContext = createContext<((isAtTop: boolean) => void) | null>(null);

/** Moves toasts to the top edge while `isAtTop`, where they cover none of a sheet's controls. */
export function useToastPosition(isAtTop: boolean): void {
  const setIsAtTop = use(ToastPositionContext);
  useEffect(() => setIsAtTop?.(isAtTop), [isAtTop, setIsAtTop]);
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

interface ToastProps {
  message: ToastMessage;
  isAtTop: boolean;
  onDismiss: () => void;
}

function Toast({ message, isAtTop, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const position = isAtTop
    ? { top: insets.top + spacing.md }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + TOAST_BOTTOM_OFFSET };

  return (
    <Animated.View entering={FadeInDown.duration(180)} style={[styles.container, position]}>
      <Touchable role="alert" onPress={onDismiss} style={styles.toast}>
        <Icon name={message.icon ?? 'information-outline'} size={24} color={colors.inverseText} />
        <View style={styles.texts}>
          <Text variant="label" color="inverseText">
            {message.title}
          </Text>
          {message.detail ? (
            <Text variant="caption" color="inverseText">
              {message.detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </Animated.View>
  );
}

/** Shows one toast at a time; a new message replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const [isAtTop, setIsAtTop] = useState(false);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [message.title, message.detail].filter(Boolean).join('. '),
    );
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      <ToastPositionContext value={setIsAtTop}>{children}</ToastPositionContext>
      {message && <Toast message={message} isAtTop={isAtTop} onDismiss={() => setMessage(null)} />}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: TOAST_MAX_WIDTH,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
  },
  texts: { flex: 1 },
}));
