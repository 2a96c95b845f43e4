import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '@/hooks/use-form-submit';
import { translate } from '@/lang';
import { createTextSchema } from '@/validation/text';

import { FormSheet } from './form-sheet';
import { FormTextField } from './form-text-field';
import type { TextFieldProps } from './text-field';

interface RenameSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoCapitalize' | 'autoComplete'
> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  currentName: string;
  maxCharacters: number;
  /** Resolves to whether the name was saved. */
  onSave: (name: string) => Promise<boolean>;
}

export function RenameSheet({
  isOpen,
  onClose,
  title,
  currentName,
  onSave,
  ...fieldProps
}: RenameSheetProps): ReactElement {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ name: createTextSchema(fieldProps.maxCharacters) })),
    values: { name: currentName },
    resetOptions: { keepDirtyValues: true },
  });

  function closeSheet(): void {
    onClose();
    reset(undefined, { keepDirtyValues: false });
  }

  async function saveName({ name }: { name: string }): Promise<void> {
    if (name === currentName || (await onSave(name))) {
      closeSheet();
    }
  }

  const submitName = useFormSubmit(handleSubmit(saveName), formState.isSubmitting);

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      submitLabel={translate('common.save')}
      onSubmit={submitName}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
    >
      <FormTextField
        {...fieldProps}
        control={control}
        name="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
