import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/button';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { EventList } from '@/components/ui/events/event-list';
import { groupEventsByDay, type DayListItem } from '@/components/ui/events/group-by-day';
import { radius, spacing } from '@/constants/theme';
import { useAlarmList } from '@/hooks/use-alarm-list';
import { createStyles } from '@/hooks/use-theme';
import { isActiveAlarm } from '@/store/events/event-filter';

import { AlarmEmptyState } from './alarm-empty-state';
import { AlarmRow } from './alarm-row';
import { AlarmToolbar } from './alarm-toolbar';

interface AlarmListProps {
  /** Undefined lists the alarms of all devices. */
  serial?: string;
  /** The alarm that a notification or the banner has opened. */
  highlightedEventId?: string;
  header: ReactNode;
  emptyAction?: ButtonAction;
}

export function AlarmList({
  serial,
  highlightedEventId,
  header,
  emptyAction,
}: AlarmListProps): ReactElement {
  const styles = useStyles();
  const list = useAlarmList(serial);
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

  return (
    <EventList
      ref={listRef}
      list={list}
      items={items}
      renderEvent={(event) => (
        <>
          <AlarmRow alarm={event} isLive={list.isLive} hasDeviceName={serial === undefined} />
          {event.id === highlightedEventId && (
            <View testID="alarm-highlight" style={styles.highlight} />
          )}
        </>
      )}
      header={
        <>
          {header}
          <OfflineBanner style={styles.offlineBanner} />
          <AlarmToolbar list={list} />
        </>
      }
      emptyState={
        <AlarmEmptyState
          isLive={list.isLive}
          isActiveOnly={list.isActiveOnly}
          action={emptyAction}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  offlineBanner: { paddingBottom: spacing.sm },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
}));
