import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { ChannelUpdate } from '@/api';
import { ListRow } from '@/components/list-row';
import { SheetRows } from '@/components/sheet';
import { Switch } from '@/components/switch';
import { spacing } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import type { ChannelDraft } from './channel-draft';
import { ChannelTextField } from './channel-text-field';
import { ColorPicker } from './color-picker';

interface ChannelFormProps {
  values: ChannelUpdate;
  onEdit: (fields: ChannelDraft) => void;
}

export function ChannelForm({ values, onEdit }: ChannelFormProps): ReactElement {
  const isLive = useIsLive();
  const onTextRef = useRef<TextInput>(null);
  const offTextRef = useRef<TextInput>(null);

  return (
    <>
      <ChannelTextField
        field="label"
        value={values.label}
        onEdit={onEdit}
        editable={isLive}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => onTextRef.current?.focus()}
      />
      <View style={styles.stateTexts}>
        <View style={styles.stateText}>
          <ChannelTextField
            ref={onTextRef}
            field="onText"
            value={values.onText}
            onEdit={onEdit}
            editable={isLive}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => offTextRef.current?.focus()}
          />
        </View>
        <View style={styles.stateText}>
          <ChannelTextField
            ref={offTextRef}
            field="offText"
            value={values.offText}
            onEdit={onEdit}
            editable={isLive}
            enterKeyHint="done"
          />
        </View>
      </View>
      <ColorPicker
        color={values.color}
        disabled={!isLive}
        onChange={(color) => onEdit({ color })}
      />
      {values.kind === 'out' && (
        <SheetRows>
          <ListRow
            icon="shield-alert-outline"
            tone={values.critical ? 'warning' : 'neutral'}
            title={translate('channels.critical')}
            subtitle={translate('channels.criticalHint')}
            trailing={
              <Switch
                label={translate('channels.critical')}
                value={values.critical}
                disabled={!isLive}
                onValueChange={(critical) => onEdit({ critical })}
              />
            }
          />
        </SheetRows>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stateTexts: { flexDirection: 'row', gap: spacing.md },
  stateText: { flex: 1 },
});
