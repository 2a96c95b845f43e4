import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/screen';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';

interface AuthLayoutProps {
  /** Shown below the logo. Omit it on a screen that has a stack header. */
  title?: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  return (
    <ScrollScreen isTopLevel={title !== undefined}>
      <View style={styles.column}>
        <View style={styles.introduction}>
          {title !== undefined && (
            <>
              <Image
                aria-hidden
                source={require('../../../../assets/images/icon.png')}
                style={styles.logo}
              />
              <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            </>
          )}
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 440, gap: spacing.lg },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  logo: {
    width: 72,
    height: 72,
    marginTop: 48,
    marginBottom: spacing.lg,
    borderRadius: radius.button,
  },
});
