import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '@/lang';

import { Text } from './text';

export function AppVersion(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.version}>
      {translate('common.version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
