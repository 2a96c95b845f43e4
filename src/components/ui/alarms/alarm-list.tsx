import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/button';
import { GroupedCell } from '@/components/grouped-cell';
import { useListContentStyle } from '@/components/screen';
import { SectionTitle } from '@/components/section';
import { Spinner } from '@/components/spinner';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { groupEventsByDay, type DayListItem } from '@/components/ui/events/group-by-day';
import { radius, spacing } from '@/constants/theme';
import { useAlarmList } from '@/hooks/use-alarm-list';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createStyles } from '@/hooks/use-theme';
import { formatDay } from '@/lang/time';
import { isActiveAlarm } from '@/store/events/event-filter';

import { AlarmListPlaceholder } from './alarm-list-placeholder';
import { AlarmRow } from './alarm-row';
import { AlarmToolbar } from './alarm-toolbar';

/** Near the top, a new alarm pushes the list down. Further down, the scroll position holds. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

interface AlarmListProps {
  /** Undefined lists the alarms of all devices. */
  serial?: string;
  /** The alarm that a notification or the banner has opened. */
  highlightedEventId?: string;
  header?: ReactNode;
  emptyAction?: ButtonAction;
}

export function AlarmList({
  serial,
  highlightedEventId,
  header,
  emptyAction,
}: AlarmListProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const list = useAlarmList(serial);
  const pullToRefresh = usePullToRefresh(list.refresh);
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const items = groupEventsByDay(
    list.events ?? [],
    (event) => isActiveAlarm(event) || event.id === highlightedEventId,
  );
  const highlightedIndex = items.findIndex(({ key }) => key === highlightedEventId);
  const isHighlightListed = highlightedIndex >= 0;

  const scrollToHighlight = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (isHighlightListed) {
      scrollToHighlight();
    }
  }, [highlightedEventId, isHighlightListed]);

  function renderItem({ item }: { item: DayListItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={styles.dayHeader}>
          <SectionTitle>{formatDay(item.at)}</SectionTitle>
        </View>
      );
    }
    return (
      <View style={item.isLast && styles.cardEnd}>
        <GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
          <AlarmRow alarm={item.event} hasDeviceName={serial === undefined} />
          {item.key === highlightedEventId && (
            <View testID="alarm-highlight" style={styles.highlight} />
          )}
        </GroupedCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentStyle}
      onEndReached={list.loadMore}
      {...pullToRefresh}
      ListHeaderComponent={
        <>
          {header}
          <OfflineBanner style={styles.offlineBanner} />
          <AlarmToolbar list={list} />
        </>
      }
      ListEmptyComponent={<AlarmListPlaceholder list={list} emptyAction={emptyAction} />}
      ListFooterComponent={<View style={styles.footer}>{list.isLoadingMore && <Spinner />}</View>}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  offlineBanner: { paddingBottom: spacing.sm },
  dayHeader: { marginTop: -spacing.sm },
  cardEnd: { paddingBottom: spacing.md },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  footer: { alignItems: 'center', height: spacing.xl },
}));
