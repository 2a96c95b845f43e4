import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { spacing } from '@/constants/theme';
import type { ChannelEditor } from '@/hooks/use-channel-editor';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';

import { applyDraft } from './channel-draft';
import { ChannelForm } from './channel-form';
import { ChannelPreview } from './channel-preview';
import { SaveNotice, SaveStatusChip } from './save-status';

interface ChannelEditSheetProps {
  editor: ChannelEditor;
  /** The key of the channel to edit; null closes the sheet. */
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

export function ChannelEditSheet({
  editor,
  selectedKey,
  onSelect,
}: ChannelEditSheetProps): ReactElement {
  const itemIndex = editor.items.findIndex(({ key }) => key === selectedKey);
  const item = editor.items[itemIndex];
  const nextItem = editor.items[itemIndex + 1];

  function leaveChannel(nextKey: string | null): void {
    editor.flushEdits();
    onSelect(nextKey);
  }

  return (
    <Sheet
      isOpen={item !== undefined}
      onClose={() => leaveChannel(null)}
      title={item ? formatChannelNumber(item.channel) : ''}
      trailing={<SaveStatusChip status={item?.status} />}
    >
      <SaveNotice editor={editor} />
      {item && (
        <>
          <ChannelPreview channel={applyDraft(item.channel, item.draft)} />
          <ChannelForm
            key={item.key}
            values={{ ...item.channel, ...item.draft }}
            onEdit={(fields) => editor.editChannel(item.channel, fields)}
          />
        </>
      )}
      <View style={styles.actions}>
        {nextItem && (
          <Button
            label={translate('channels.next')}
            variant="secondary"
            onPress={() => leaveChannel(nextItem.key)}
            style={styles.action}
          />
        )}
        <Button
          label={translate('common.done')}
          onPress={() => leaveChannel(null)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
