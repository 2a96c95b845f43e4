import type { ReactElement } from 'react';

import { ChannelTile } from '@/components/channel-tile';
import { Chip } from '@/components/chip';
import { GroupedCell } from '@/components/grouped-cell';
import { ListRow } from '@/components/list-row';
import { SectionTitle } from '@/components/section';
import { CHANNEL_COUNT } from '@/constants/channels';
import type { EditorItem } from '@/hooks/use-channel-editor';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import { applyDraft } from './channel-draft';
import { SaveStatusChip } from './save-status';

interface ChannelEditorRowProps {
  item: EditorItem;
  onSelect: (key: string) => void;
}

export function ChannelEditorRow({
  item: { key, channel, draft, status },
  onSelect,
}: ChannelEditorRowProps): ReactElement {
  const isLive = useIsLive();
  const { kind, index, label, onText, offText, color, critical } = applyDraft(channel, draft);
  const criticalChip = critical && (
    <Chip icon="shield-alert-outline" label={translate('channels.critical')} />
  );

  return (
    <>
      {index === 1 && (
        <SectionTitle>{translate(kind === 'in' ? 'common.inputs' : 'common.outputs')}</SectionTitle>
      )}
      <GroupedCell isFirst={index === 1} isLast={index === CHANNEL_COUNT}>
        <ListRow
          leading={<ChannelTile index={index} color={color} isActive={isLive} />}
          title={label}
          subtitle={translate('channels.stateTexts', { onText, offText })}
          accessory={status ? <SaveStatusChip status={status} /> : criticalChip}

          onPress={() => onSelect(key)}
        />
      </GroupedCell>
    </>
  );
}
