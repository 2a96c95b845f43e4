import type { ReactElement } from 'react';

import { useIsLive } from '@/hooks/use-connection';

import { Banner } from './banner';
import { Button } from './button';

interface FormFooterProps {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage?: string;
}

export function FormFooter({
  submitLabel,
  onSubmit,
  isSubmitting,
  errorMessage,
}: FormFooterProps): ReactElement {
  const isLive = useIsLive();
  return (
    <>
      {errorMessage ? (
        <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
      <Button label={submitLabel} isLoading={isSubmitting} disabled={!isLive} onPress={onSubmit} />
    </>
  );
}
