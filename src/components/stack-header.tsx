import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { HeaderButton } from './header-button';

// React Navigation's JavaScript header reads these. The native header has the same margins built in.
const HEADER_GUTTER_OPTIONS = {
  headerLeftContainerStyle: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
  headerRightContainerStyle: { paddingEnd: spacing.lg, flexBasis: 'auto' },
  headerTitleContainerStyle: { flexShrink: 1 },
};

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.backButton}>
      <HeaderButton
        icon="chevron-left"
        label={translate('common.back')}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontSize, fontWeight } = typography.title;
  return {
    ...HEADER_GUTTER_OPTIONS,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleStyle: { fontSize, fontWeight },
    headerLeft: ({ canGoBack }) => (canGoBack ? <BackButton /> : null),
  };
}

const styles = StyleSheet.create({
  // Android's toolbar puts the title directly after a custom left item.
  backButton: { marginEnd: Platform.OS === 'android' ? spacing.md : 0 },
});
