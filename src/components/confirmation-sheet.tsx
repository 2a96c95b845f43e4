import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { translate } from '@/lang';

import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet stays open until the owner clears `isOpen`. */
  onConfirm: () => void;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  onConfirm,
  icon,
  tone = 'warning',
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={!isLoading}
      onClose={onClose}
      title={title}
      header={<IconTile icon={icon} tone={isDestructive ? 'error' : tone} isLarge />}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? translate('common.cancel')}
            variant="secondary"
            disabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
