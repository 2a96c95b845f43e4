import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceSummary, Pairing } from '@/api';
import { ErrorState } from '@/components/error-state';
import { FilterChip } from '@/components/filter-chip';
import { LoadingState } from '@/components/loading-state';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { CHANNEL_INDEXES } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useChannels } from '@/hooks/use-channels';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import { CrossMapRows } from './cross-map-rows';
import { EMPTY_CROSS_MAP, type CrossMap } from './pairing-draft';

const MAP_NAMES = ['crossMap', 'partnerCrossMap'] as const;

interface CrossMapSectionProps {
  device: DeviceSummary;
  partner: DeviceSummary;
  draft: Pairing;
  onChange: (draft: Pairing) => void;
}

export function CrossMapSection({
  device,
  partner,
  draft,
  onChange,
}: CrossMapSectionProps): ReactElement {
  const isLive = useIsLive();
  const [mapName, setMapName] = useState<(typeof MAP_NAMES)[number]>('crossMap');
  const [source, target] = mapName === 'crossMap' ? [device, partner] : [partner, device];
  const sourceQuery = useChannels(source.serial);
  const targetQuery = useChannels(target.serial);
  const changeMap = (crossMap: CrossMap): void => onChange({ ...draft, [mapName]: crossMap });

  if (!sourceQuery.channels || !targetQuery.channels) {
    const { error, refetch } = sourceQuery.channels ? targetQuery : sourceQuery;
    return error ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <View style={styles.section}>
      <SegmentedControl
        label={translate('pairing.map.direction')}
        options={MAP_NAMES.map((value) => ({ value, label: translate(`pairing.map.${value}`) }))}
        value={mapName}
        onChange={setMapName}
      />
      <Text variant="callout" color="textSecondary" style={styles.explanation}>
        {translate('pairing.map.explanation', { source: source.name, target: target.name })}
      </Text>
      <View style={styles.shortcuts}>
        <FilterChip
          icon="equal"
          label={translate('pairing.map.oneToOne')}
          disabled={!isLive}
          onPress={() => changeMap(CHANNEL_INDEXES)}
        />
        <FilterChip
          icon="close"
          label={translate('pairing.map.clear')}
          disabled={!isLive}
          onPress={() => changeMap(EMPTY_CROSS_MAP)}
        />
      </View>
      <CrossMapRows
        inputs={sourceQuery.channels.filter(({ kind }) => kind === 'in')}
        outputs={targetQuery.channels.filter(({ kind }) => kind === 'out')}
        targetName={target.name}
        crossMap={draft[mapName]}
        onChange={changeMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
