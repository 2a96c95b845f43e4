import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

export function StatusDot({ isOnline }: { isOnline: boolean }): ReactElement {
  const styles = useStyles();
  return <View testID="status-dot" style={[styles.dot, isOnline && styles.online]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.muted },
  online: { backgroundColor: colors.success },
}));
