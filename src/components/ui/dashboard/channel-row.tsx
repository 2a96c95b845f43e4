import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel, InputAlarm } from '@/api';
import { ChannelTile } from '@/components/channel-tile';
import { Chip } from '@/components/chip';
import { Icon, type IconName } from '@/components/icon';
import { rowStyles } from '@/components/row-styles';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getChannelColors } from '@/constants/channel-colors';
import { getStateText } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useChannelState } from '@/hooks/use-channel-state';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatTimestamp } from '@/lang/time';

export interface RowNote {
  text: string;
  icon?: IconName;
}

interface ChannelRowProps {
  channel: Channel;
  onPress: (channel: Channel) => void;
  note?: RowNote;
  isPending?: boolean;
  /** A control beside the pressable part of the row. */
  trailing?: ReactNode;
}

function getAlarmNote({ at, isCleared }: InputAlarm, today: number): RowNote {
  const key = isCleared ? 'dashboard.row.alarmCleared' : 'dashboard.row.alarmSince';
  return { text: translate(key, { time: formatTimestamp(at, today) }) };
}

function NoteText({ note, isAlarm }: { note: RowNote; isAlarm: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      {note.icon && <Icon name={note.icon} size={14} color={colors.textSecondary} />}
      <Text variant="caption" color={isAlarm ? 'error' : 'textSecondary'} style={styles.noteText}>
        {note.text}
      </Text>
    </View>
  );
}

export function ChannelRow({
  channel,
  onPress,
  note,
  isPending = false,
  trailing,
}: ChannelRowProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const { isOn, isLive, alarm } = useChannelState(channel);
  const isActive = isLive && isOn === true;
  const isInAlarm = isLive && alarm?.isCleared === false;
  const visibleNote = alarm ? getAlarmNote(alarm, today) : note;
  const stateText =
    isOn === null ? translate('devices.status.noData') : getStateText(channel, isOn);
  const stateTone = isActive ? getChannelColors(channel.color, theme) : 'neutral';
  const labelParts = [
    translate('dashboard.row.label', { label: channel.label, state: stateText }),
    !isLive && isOn !== null && translate('dashboard.row.lastKnown'),
    visibleNote?.text,
  ];

  return (
    <View testID={`channel-row-${channel.kind}-${channel.index}`} style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(channel)}
        style={[rowStyles.row, styles.pressable]}
      >
        <ChannelTile
          index={channel.index}
          color={channel.color}
          isActive={isActive}
          isAlarm={isInAlarm}
        />
        <View style={rowStyles.body}>
          <View style={styles.texts}>
            <Text color={isLive ? 'text' : 'textSecondary'}>{channel.label}</Text>
            {visibleNote && <NoteText note={visibleNote} isAlarm={isLive && alarm !== undefined} />}
          </View>
          {isPending ? (
            <Spinner label={translate('dashboard.row.waiting')} />
          ) : (
            <Chip
              label={stateText}
              tone={isInAlarm ? 'error' : stateTone}
              icon={isInAlarm ? 'alert-outline' : undefined}
            />
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pressable: { flex: 1, paddingVertical: spacing.sm },
  // A chip that would leave the label less than its flexBasis wraps below it.
  texts: { flexGrow: 1, flexBasis: '50%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flexShrink: 1 },
});
