import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { FilterChip } from '@/components/filter-chip';
import { spacing } from '@/constants/theme';
import { useAcknowledgement } from '@/hooks/use-acknowledgement';
import type { AlarmListResult } from '@/hooks/use-alarm-list';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

function AcknowledgeAllButton({ eventIds }: { eventIds: string[] }): ReactElement {
  const isLive = useIsLive();
  const { pendingIds, acknowledgeMany } = useAcknowledgement();
  // Fixed when the sheet opens, so that an alarm that arrives behind it is not acknowledged unseen.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;

  async function handleConfirm(): Promise<void> {
    await acknowledgeMany(selectedIds);
    setSelectedIds([]);
  }

  return (
    <>
      {eventIds.length > 0 && (
        <Button
          variant="text"
          label={translate('alarms.acknowledgeAll.button')}
          disabled={!isLive}
          onPress={() => setSelectedIds(eventIds)}
        />
      )}
      <ConfirmationSheet
        isOpen={count > 0}
        icon="check-all"
        tone="primary"
        title={translate('alarms.acknowledgeAll.title', { count })}
        message={translate('alarms.acknowledgeAll.message')}
        confirmLabel={translate('alarms.acknowledgeAll.confirm', { count })}
        isLoading={pendingIds.length > 0}
        onConfirm={handleConfirm}
        onClose={() => setSelectedIds([])}
      />
    </>
  );
}

export function AlarmToolbar({ list }: { list: AlarmListResult }): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.filters}>
        <FilterChip
          label={translate('alarms.filter.all')}
          isSelected={!list.isActiveOnly}
          onPress={() => list.setIsActiveOnly(false)}
        />
        <FilterChip
          label={translate('alarms.filter.active')}
          isSelected={list.isActiveOnly}
          onPress={() => list.setIsActiveOnly(true)}
        />
      </View>
      <AcknowledgeAllButton eventIds={list.acknowledgeableIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  filters: { flexDirection: 'row', gap: spacing.sm },
});
