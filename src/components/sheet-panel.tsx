import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

export const SHEET_ANIMATION = { duration: 240 };

const SHEET_MAX_WIDTH = 560;
const SCRIM_OPACITY = 0.5;
/** The handle above the scroll view, plus the error text below a field. */
const FOCUSED_FIELD_OFFSET = 72;

/** True inside a sheet until it has finished sliding in. */
export const SheetEnteringContext = createContext(false);

interface SheetPanelProps {
  isOpen: boolean;
  isDismissible: boolean;
  label: string;
  onRequestClose: () => void;
  /** Called when the panel has left the screen, also after a downward drag. */
  onClosed: () => void;
  children: ReactNode;
}

// The library's own handle and background announce themselves as sliders.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/**
 * A tall sheet shrinks when the keyboard opens. Android then scrolls the focused field into view by
 * itself, but iOS leaves it below the sheet's new edge.
 */
function useScrollToFocusedField(topInset: number): Ref<BottomSheetScrollViewMethods> {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) {
        scrollViewRef.current
          ?.getScrollResponder()
          .scrollResponderScrollNativeHandleToKeyboard(
            input,
            topInset + FOCUSED_FIELD_OFFSET,
            true,
          );
      }
    });
    return () => subscription.remove();
  }, [topInset]);
  return scrollViewRef;
}

/** The scrim, gestures and keyboard handling of a `Sheet`. It slides in when it mounts. */
export function SheetPanel({
  isOpen,
  isDismissible,
  label,
  onRequestClose,
  onClosed,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const topInset = insets.top + spacing.xl;
  const scrollViewRef = useScrollToFocusedField(topInset);
  const sheetRef = useRef<BottomSheet>(null);
  const [isEntering, setIsEntering] = useState(true);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, SCRIM_OPACITY], 'clamp'),
  }));

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  useAndroidBackButton(onRequestClose);

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onRequestClose} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={animatedIndex}
        animationConfigs={SHEET_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={isDismissible}
        keyboardBlurBehavior="restore"
        onChange={() => setIsEntering(false)}
        onClose={onClosed}
        style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
        topInset={topInset}
      >
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.xl },
              !isOpen && styles.closing,
            ]}
          >
            <SheetEnteringContext value={isEntering}>{children}</SheetEnteringContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.indicatorOff,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
