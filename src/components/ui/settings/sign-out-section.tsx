import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useSignOut } from '@/hooks/use-session';
import { translate } from '@/lang';

export function SignOutSection(): ReactElement {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section>
      <ListRow
        icon="logout"
        title={translate('settings.signOut.button')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="logout"
        isDestructive
        title={translate('settings.signOut.title')}
        message={translate('settings.signOut.message')}
        confirmLabel={translate('settings.signOut.button')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
