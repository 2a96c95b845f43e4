import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { CHANNEL_INDEXES } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

/** A module with its two rows of terminals and its label outlined. */
function ModuleIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={240} height={104} viewBox="0 0 240 104">
      <Rect x={14} width={212} height={104} rx={8} fill={colors.indicatorOff} />
      {CHANNEL_INDEXES.map((index) => (
        <G key={index} fill={colors.surface}>
          <Circle cx={12.9 + index * 12.6} cy={7.5} r={3} />
          <Circle cx={12.9 + index * 12.6} cy={96.5} r={3} />
        </G>
      ))}
      <Rect y={15} width={240} height={74} rx={14} fill={colors.surfaceVariant} />
      {CHANNEL_INDEXES.map((index, offset) => (
        <Rect
          key={index}
          x={20 + (offset % 4) * 12}
          y={29.5 + Math.floor(offset / 4) * 12}
          width={9}
          height={9}
          rx={3}
          fill={index % 3 === 1 ? colors.muted : colors.indicatorOff}
        />
      ))}
      <Rect
        x={86}
        y={28}
        width={136}
        height={48}
        rx={8}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Rect x={98} y={41} width={18} height={7} rx={3.5} fill={colors.indicatorOff} />
      <Rect x={122} y={41} width={88} height={7} rx={3.5} fill={colors.primary} />
      <Rect x={98} y={56} width={18} height={7} rx={3.5} fill={colors.indicatorOff} />
      <Rect x={122} y={56} width={44} height={7} rx={3.5} fill={colors.primary} />
    </Svg>
  );
}

export function ModuleLabelCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <ModuleIllustration />
      </View>
      <Text variant="headline" style={styles.text}>
        {translate('setup.add.labelTitle')}
      </Text>
      <Text variant="callout" color="textSecondary" style={styles.text}>
        {translate('setup.add.labelHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  illustration: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  text: { textAlign: 'center' },
});
