import { useState, type ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/text-field';
import { translate } from '@/lang';
import {
  getChannelTextError,
  getChannelTextLimit,
  type ChannelTextFieldName,
} from '@/validation/channel';

import type { ChannelDraft } from './channel-draft';

interface ChannelTextFieldProps extends Omit<TextFieldProps, 'label'> {
  field: ChannelTextFieldName;
  onEdit: (fields: ChannelDraft) => void;
}

/**
 * From the first keystroke until it loses focus, the field shows what was typed. Neither the trimmed
 * result of a save nor another owner's edit replaces that text.
 */
export function ChannelTextField({
  field,
  value,
  onEdit,
  ...props
}: ChannelTextFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? value;

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    onEdit({ [field]: newText });
  }

  return (
    <TextField
      {...props}
      label={translate(`channels.field.${field}`)}
      value={text}
      error={getChannelTextError(field, text)}
      maxCharacters={getChannelTextLimit(field)}
      autoComplete="off"
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() => setTypedText(null)}
    />
  );
}
