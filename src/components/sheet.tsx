import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { radius, size, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { Icon } from './icon';
import { useSheetRegistration } from './sheet-host';
import { SHEET_ANIMATION, SheetPanel } from './sheet-panel';
import { Text } from './text';
import { Touchable } from './touchable';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onClose: () => void;
}

interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  isDismissible?: boolean;
  /** Replaces the standard header; `title` then only names the sheet for screen readers. */
  header?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
}

function SheetHeader({
  title,
  subtitle,
  leading,
  trailing,
  onClose,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      <Touchable
        aria-label={translate('common.close')}
        onPress={onClose}
        style={styles.closeTarget}
      >
        <View style={styles.closeCircle}>
          <Icon name="close" size={18} color={colors.textSecondary} />
        </View>
      </Touchable>
    </View>
  );
}

/** A modal bottom sheet. Its children mount anew each time that it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isDismissible = true, onClose } = props;
  // A tapped alarm can open another screen above the one that owns the sheet.
  const isOpen = useIsFocused() && props.isOpen;
  const styles = useStyles();
  // The props of the last open render stay on screen during the closing animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  const [presentation, setPresentation] = useState({ id: 0, isOpen: false });

  if (isOpen && visibleProps !== props) {
    setVisibleProps(props);
  }
  if (isOpen !== presentation.isOpen) {
    setPresentation({ id: isOpen ? presentation.id + 1 : presentation.id, isOpen });
  }

  useSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen || !visibleProps) {
      return undefined;
    }
    const timer = setTimeout(() => setVisibleProps(null), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, visibleProps]);

  // The keyboard of the screen below would cover the sheet.
  useEffect(() => {
    if (isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  function requestClose(): void {
    if (isOpen && isDismissible) {
      onClose();
    }
  }

  function handleClosed(): void {
    // If the owner keeps `isOpen` after a downward drag, the next render presents the sheet again.
    setPresentation((current) => ({ ...current, isOpen: false }));
    requestClose();
  }

  if (!visibleProps) {
    return null;
  }
  const { title, header, children, footer } = visibleProps;
  return (
    <Portal key={presentation.id}>
      <SheetPanel
        isOpen={isOpen}
        isDismissible={isDismissible}
        label={title}
        onRequestClose={requestClose}
        onClosed={handleClosed}
      >
        {header ?? <SheetHeader {...visibleProps} onClose={requestClose} />}
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetPanel>
    </Portal>
  );
}

/** Extends list rows to the sheet's edges, so that their content lines up with the title. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.rows}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  closeTarget: {
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
  },
  closeCircle: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  footer: { gap: spacing.sm },
  rows: { marginHorizontal: -spacing.lg },
}));
