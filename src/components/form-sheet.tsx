import { useState, type ReactElement, type ReactNode } from 'react';

import { DiscardSheet } from './discard-sheet';
import { FormFooter } from './form-footer';
import { Sheet } from './sheet';
import { OfflineBanner } from './ui/connection/offline-banner';

interface FormSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** The form's state belongs to the owner, because the children remount after "Keep editing". */
  children: ReactNode;
}

/** A sheet that sends a form to the server and asks before it discards unsaved input. */
export function FormSheet({
  isOpen,
  onClose,
  submitLabel,
  onSubmit,
  isDirty,
  isSubmitting,
  children,
  ...headerProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardInput(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        {...headerProps}
        isOpen={isOpen && !isConfirmingDiscard}
        isDismissible={!isSubmitting}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <FormFooter submitLabel={submitLabel} onSubmit={onSubmit} isSubmitting={isSubmitting} />
        }
      >
        <OfflineBanner />
        {children}
      </Sheet>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={discardInput}
      />
    </>
  );
}
