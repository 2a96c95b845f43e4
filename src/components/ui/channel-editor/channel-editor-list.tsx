import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardSheet } from '@/components/discard-sheet';
import { Screen, useListContentStyle } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useChannelEditor } from '@/hooks/use-channel-editor';
import { useChannels } from '@/hooks/use-channels';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { translate } from '@/lang';

import { ChannelEditSheet } from './channel-edit-sheet';
import { ChannelEditorRow } from './channel-editor-row';
import { SaveNotice } from './save-status';
import { UnloadedScreen } from '../device-settings/unloaded-screen';

export function ChannelEditorList({ serial }: { serial: string }): ReactElement {
  const { channels, error, refetch } = useChannels(serial);
  const editor = useChannelEditor(serial, channels ?? []);
  const pullToRefresh = usePullToRefresh(refetch);
  const contentStyle = useListContentStyle();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  if (!channels) {
    return <UnloadedScreen error={error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={contentStyle}
        data={editor.items}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <ChannelEditorRow item={item} onSelect={setSelectedKey} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SaveNotice editor={editor} />
            <Text variant="callout" color="textSecondary" style={styles.intro}>
              {translate('channels.intro')}
            </Text>
          </View>
        }
      />
      <ChannelEditSheet editor={editor} selectedKey={selectedKey} onSelect={setSelectedKey} />
      <DiscardSheet {...editor.discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  intro: { paddingHorizontal: spacing.xs },
});
