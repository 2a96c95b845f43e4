import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { translate } from '@/lang';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepHeaderProps {
  step: (typeof STEP_NUMBERS)[number];
  heading?: { title: string; message: string };
}

export function StepHeader({ step, heading }: StepHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.segments}>
        {STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} style={[styles.segment, stepNumber <= step && styles.reached]} />
        ))}
      </View>
      <Text variant="captionStrong" color="textSecondary" aria-live="polite">
        {translate('setup.wireless.step', { step, stepCount: STEP_NUMBERS.length })}
      </Text>
      {heading && (
        <>
          <Text role="heading" variant="title">
            {heading.title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {heading.message}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.indicatorOff },
  reached: { backgroundColor: colors.primary },
}));
