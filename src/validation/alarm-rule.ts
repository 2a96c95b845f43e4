import { z } from 'zod';

import { translate } from '@/lang';

const MAX_DEBOUNCE_SEC = 60;
const DEBOUNCE_ERROR = translate('alarms.rules.debounce.invalid', { maximum: MAX_DEBOUNCE_SEC });

/** An empty field means no delay. */
const debounceSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d*$/, DEBOUNCE_ERROR)
  .transform(Number)
  .pipe(z.number().max(MAX_DEBOUNCE_SEC, DEBOUNCE_ERROR));

const enabledRuleSchema = z.object({
  trigger: z.enum(['on', 'off', 'change']),
  debounceSec: debounceSchema,
  severity: z.enum(['alarm', 'info']),
  sound: z.boolean(),
});

export const alarmRuleFormSchema = z.discriminatedUnion('trigger', [
  enabledRuleSchema,
  // Without a trigger the delay field is hidden, so its text must not block saving.
  enabledRuleSchema.extend({ trigger: z.literal('none'), debounceSec: debounceSchema.catch(0) }),
]);

export type AlarmRuleFormInput = z.input<typeof alarmRuleFormSchema>;
export type AlarmRuleFormOutput = z.output<typeof alarmRuleFormSchema>;
