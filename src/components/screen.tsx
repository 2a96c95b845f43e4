import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createStyles } from '@/hooks/use-theme';

/** Space kept below the focused field, so that its error text is visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps {
  children: ReactNode;
  /** Set on a screen without a stack header, which has to clear the status bar itself. */
  isTopLevel?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ScrollScreenProps extends Omit<ScreenProps, 'style'> {
  onRefresh?: () => PromiseLike<unknown>;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, isTopLevel = false, style }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: isTopLevel ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.column, style]}>{children}</View>
    </View>
  );
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.xl,
  };
}

export function ScrollScreen({
  children,
  isTopLevel,
  onRefresh,
  footer,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useListContentStyle();
  const pullToRefresh = usePullToRefresh(async () => onRefresh?.());
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen isTopLevel={isTopLevel}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
      >
        <View style={[contentStyle, styles.content]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.contentMaxWidth },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
