import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderActions, HeaderButton } from '@/components/header-button';
import { Screen } from '@/components/screen';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { EventList } from '@/components/ui/events/event-list';
import { groupEventsByDay } from '@/components/ui/events/group-by-day';
import { EventRow } from '@/components/ui/history/event-row';
import { ExportSheet } from '@/components/ui/history/export-sheet';
import { HistoryEmptyState } from '@/components/ui/history/history-empty-state';
import { HistoryFilterBar } from '@/components/ui/history/history-filter-bar';
import { LastOperatorCard } from '@/components/ui/history/last-operator-card';
import { spacing } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import { useEventList } from '@/hooks/use-event-list';
import { useHistoryExport } from '@/hooks/use-history-export';
import { useHistoryFilter } from '@/hooks/use-history-filter';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function HistoryScreen({ route, navigation }: RootScreenProps<'History'>): ReactElement {
  const { serial, channel } = route.params;
  const isLive = useIsLive();
  const filter = useHistoryFilter(serial, channel);
  const list = useEventList({ source: 'events', ...filter.query });
  const { startExport, ...exportProgress } = useHistoryExport(filter.query);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: translate('history.title'),
      headerRight: () => (
        <HeaderActions>
          <HeaderButton
            icon="export-variant"
            label={translate('history.export.button')}
            disabled={!isLive}
            onPress={startExport}
          />
        </HeaderActions>
      ),
    });
  }, [navigation, isLive, startExport]);

  return (
    <Screen>
      <EventList
        list={list}
        items={groupEventsByDay(list.events ?? [])}
        renderEvent={(event) => <EventRow event={event} isLive={list.isLive} />}
        emptyState={<HistoryEmptyState {...filter} />}
        header={
          <View style={styles.header}>
            <OfflineBanner />
            <LastOperatorCard serial={serial} />
            <HistoryFilterBar {...filter} />
          </View>
        }
      />
      <ExportSheet {...exportProgress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
