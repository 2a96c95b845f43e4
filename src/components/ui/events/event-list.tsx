import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { GroupedCell } from '@/components/grouped-cell';
import { LoadingState } from '@/components/loading-state';
import { useListContentStyle } from '@/components/screen';
import { SectionTitle } from '@/components/section';
import { spacing } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import type { EventListResult } from '@/hooks/use-event-list';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatDay } from '@/lang/time';

import type { DayListItem } from './group-by-day';

/** Near the top, a new event pushes the list down. Further down, the scroll position holds. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

interface EventListProps {
  list: EventListResult;
  items: DayListItem[];
  renderEvent: (event: Event) => ReactNode;
  header: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<DayListItem>>;
}

function FirstPageStatus({ list }: Pick<EventListProps, 'list'>): ReactElement {
  return list.error ? (
    <ErrorState message={getErrorMessage(list.error)} onRetry={list.refresh} />
  ) : (
    <View style={styles.loading}>
      <LoadingState />
    </View>
  );
}

/** Without a connection, the offline banner explains the grey rows instead. */
function OutdatedListBanner({ list }: Pick<EventListProps, 'list'>): ReactElement | null {
  const isConnectionLive = useIsLive();
  if (!isConnectionLive || list.isLive || !list.events || !list.error) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        icon="cloud-alert-outline"
        message={translate('history.outdated')}
        action={{ label: translate('common.retry'), onPress: list.refresh }}
      />
    </View>
  );
}

/** Scrolling loads the next page. The button shows that progress, and retries after a failure. */
function NextPageButton({ list }: Pick<EventListProps, 'list'>): ReactElement {
  const isLive = useIsLive();
  return (
    <Button
      variant="text"
      label={translate('history.loadMore')}
      isLoading={list.isLoadingMore}
      disabled={!isLive}
      onPress={list.loadMore}
    />
  );
}

function DayHeader({ at }: { at: string }): ReactElement {
  const today = useToday();
  return (
    <View style={styles.dayHeader}>
      <SectionTitle>{formatDay(at, today)}</SectionTitle>
    </View>
  );
}

/** A paged, virtualised list of events under day headers. */
export function EventList({
  list,
  items,
  renderEvent,
  header,
  emptyState,
  ref,
}: EventListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const pullToRefresh = usePullToRefresh(list.refresh);

  function renderItem({ item }: { item: DayListItem }): ReactElement {
    return item.type === 'day' ? (
      <DayHeader at={item.at} />
    ) : (
      <View style={item.isLast && styles.cardEnd}>
        <GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
          {renderEvent(item.event)}
        </GroupedCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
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
          <OutdatedListBanner list={list} />
        </>
      }
      ListEmptyComponent={list.events ? emptyState : <FirstPageStatus list={list} />}
      ListFooterComponent={list.hasMore ? <NextPageButton list={list} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  loading: { paddingTop: spacing.md },
  banner: { paddingVertical: spacing.sm },
  dayHeader: { marginTop: -spacing.sm },
  cardEnd: { paddingBottom: spacing.md },
});
