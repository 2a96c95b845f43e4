import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, useListContentStyle } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { DeviceCard } from '@/components/ui/devices/device-card';
import { DeviceListPlaceholder } from '@/components/ui/devices/device-list-placeholder';
import { DeviceListTitle } from '@/components/ui/devices/device-list-title';
import { spacing } from '@/constants/theme';
import { useDeviceList } from '@/hooks/use-device-list';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useIsWideLayout } from '@/hooks/use-wide-layout';
import { translate } from '@/lang';

export function DevicesScreen(): ReactElement {
  const { serials, search, refresh } = useDeviceList();
  const pullToRefresh = usePullToRefresh(refresh);
  const contentStyle = useListContentStyle();
  const isWide = useIsWideLayout();
  const isLoaded = serials !== undefined;
  return (
    <Screen isTopLevel>
      <FlashList
        {...pullToRefresh}
        data={serials}
        keyExtractor={(serial) => serial}
        numColumns={isWide ? 2 : 1}
        renderItem={({ item, index }) => (
          <View style={isWide && (index % 2 === 0 ? styles.firstColumn : styles.secondColumn)}>
            <DeviceCard serial={item} />
          </View>
        )}
        // Otherwise the list would scroll after a card that moves because its alarm has ended.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <DeviceListTitle />
            {isLoaded && <OfflineBanner style={styles.headerItem} />}
            {search && (
              <View style={styles.headerItem}>
                <SearchField {...search} label={translate('devices.search')} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <DeviceListPlaceholder
            isLoaded={isLoaded}
            isSearching={search !== undefined}
            onRetry={refresh}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerItem: { marginBottom: spacing.md },
  firstColumn: { paddingEnd: spacing.md / 2 },
  secondColumn: { paddingStart: spacing.md / 2 },
});
