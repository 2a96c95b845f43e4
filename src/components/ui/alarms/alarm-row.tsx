import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '@/api';
import { Chip } from '@/components/chip';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing, type Tone } from '@/constants/theme';
import { useAlarmRow } from '@/hooks/use-alarm-row';
import { translate } from '@/lang';
import { formatTime } from '@/lang/time';
import { formatAlarmTitle } from '@/store/alarms/alarm-message';
import { isActiveAlarm } from '@/store/events/event-filter';

import {
  formatAcknowledgement,
  formatAlarmSource,
  formatClearance,
  formatPresentCondition,
} from './alarm-text';

interface AlarmRowProps {
  alarm: Event;
  isLive: boolean;
  hasDeviceName: boolean;
}

function getIcon(alarm: Event): IconName {
  if (alarm.severity === 'info') {
    return 'information-outline';
  }
  if (!isActiveAlarm(alarm)) {
    return 'check';
  }
  return alarm.type === 'connection' ? 'lan-disconnect' : 'alert';
}

/** Red while the condition lasts, and amber while only the acknowledgement is missing. */
function getTone({ severity, clearedAt, ackAt }: Event): Tone {
  if (severity === 'info') {
    return ackAt === null ? 'primary' : 'neutral';
  }
  if (clearedAt === null) {
    return 'error';
  }
  return ackAt === null ? 'warning' : 'neutral';
}

function Caption({ children }: { children: string | undefined }): ReactElement | null {
  return children ? (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  ) : null;
}

function AcknowledgementPrompt({
  canAcknowledge,
  isPending,
}: {
  canAcknowledge: boolean;
  isPending: boolean;
}): ReactElement {
  if (isPending) {
    return <Spinner />;
  }
  return canAcknowledge ? (
    <Text variant="label" color="primary">
      {translate('alarms.acknowledge')}
    </Text>
  ) : (
    <Caption>{translate('alarms.notAcknowledged')}</Caption>
  );
}

export function AlarmRow({ alarm, isLive, hasDeviceName }: AlarmRowProps): ReactElement {
  const {
    deviceName,
    currentUserId,
    isConditionLive,
    canAcknowledge,
    isPending,
    acknowledgeAlarm,
  } = useAlarmRow(alarm, isLive);
  const tone = isLive ? getTone(alarm) : 'neutral';
  const presentCondition = formatPresentCondition(alarm, isConditionLive);
  const source = formatAlarmSource(alarm, hasDeviceName ? deviceName : undefined);
  const clearance = formatClearance(alarm);
  const isUnacknowledged = alarm.ackAt === null;
  const hasStatusLine = isUnacknowledged || presentCondition !== undefined;

  const content = (
    <>
      <IconTile icon={getIcon(alarm)} tone={tone} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text color={isLive ? 'text' : 'textSecondary'} style={styles.title}>
            {formatAlarmTitle(alarm)}
          </Text>
          <Caption>{formatTime(alarm.at)}</Caption>
        </View>
        <Caption>
          {hasStatusLine ? source : [source, clearance].filter(Boolean).join(' · ')}
        </Caption>
        <Caption>{formatAcknowledgement(alarm, currentUserId)}</Caption>
        {hasStatusLine && (
          <View style={styles.statusLine}>
            {presentCondition ? (
              <Chip label={presentCondition} tone={isConditionLive ? tone : 'neutral'} />
            ) : null}
            {clearance ? <Chip label={clearance} /> : null}
            {isUnacknowledged && (
              <View style={styles.prompt}>
                <AcknowledgementPrompt canAcknowledge={canAcknowledge} isPending={isPending} />
              </View>
            )}
          </View>
        )}
      </View>
    </>
  );

  return canAcknowledge ? (
    <Touchable
      testID="alarm-row"
      aria-busy={isPending}
      disabled={isPending}
      onPress={acknowledgeAlarm}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID="alarm-row" accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, marginTop: -2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  prompt: { marginStart: 'auto' },
});
