import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1; undefined while the total is unknown. */
  progress?: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
