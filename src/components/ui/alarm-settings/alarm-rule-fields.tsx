import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api';
import { FormTextField } from '@/components/form-text-field';
import { ListRow } from '@/components/list-row';
import { RadioRow } from '@/components/radio-row';
import { SegmentedControl } from '@/components/segmented-control';
import { SheetRows } from '@/components/sheet';
import { Switch } from '@/components/switch';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { AlarmRuleControl } from '@/hooks/use-alarm-rule-editor';
import { translate } from '@/lang';

interface FieldProps {
  control: AlarmRuleControl;
}

export function TriggerField({
  control,
  channel,
}: FieldProps & { channel: Channel }): ReactElement {
  const { field } = useController({ control, name: 'trigger' });
  const options = [
    { value: 'none', title: translate('alarms.rules.trigger.none') },
    {
      value: 'on',
      title: translate('alarms.rules.trigger.level', { stateText: channel.onText }),
      subtitle: translate('alarms.rules.trigger.on'),
    },
    {
      value: 'off',
      title: translate('alarms.rules.trigger.level', { stateText: channel.offText }),
      subtitle: translate('alarms.rules.trigger.off'),
    },
    { value: 'change', title: translate('alarms.rules.trigger.change') },
  ];
  return (
    <SheetRows>
      <View role="radiogroup" aria-label={translate('alarms.rules.trigger.label')}>
        {options.map(({ value, ...texts }) => (
          <RadioRow
            key={value}
            {...texts}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </SheetRows>
  );
}

export function DebounceField({ control }: FieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="debounceSec"
      label={translate('alarms.rules.debounce.label')}
      hint={translate('alarms.rules.debounce.hint')}
      inputMode="numeric"
      enterKeyHint="done"
      autoComplete="off"
      selectTextOnFocus
    />
  );
}

export function SeverityField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'severity' });
  const options = (['alarm', 'info'] as const).map((value) => ({
    value,
    label: translate(`alarms.severity.${value}`),
  }));
  return (
    <View style={styles.severity}>
      <Text variant="captionStrong" color="textSecondary" style={styles.caption}>
        {translate('alarms.rules.severityLabel')}
      </Text>
      <SegmentedControl
        label={translate('alarms.rules.severityLabel')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {translate(`alarms.rules.severityHint.${field.value}`)}
      </Text>
    </View>
  );
}

export function SoundField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: 'sound' });
  const label = translate('alarms.rules.sound');
  return (
    <SheetRows>
      <ListRow
        title={label}
        trailing={<Switch label={label} value={field.value} onValueChange={field.onChange} />}
      />
    </SheetRows>
  );
}

const styles = StyleSheet.create({
  severity: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
