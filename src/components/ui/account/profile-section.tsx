import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api';
import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { RenameSheet } from '@/components/rename-sheet';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';
import { DISPLAY_NAME_MAX_LENGTH } from '@/validation/display-name';

import { getMemberName } from '../members/member-name';

export function ProfileSection({ user }: { user: User }): ReactElement {
  const isLive = useIsLive();
  const { renameAccount } = useAccountActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getMemberName(user);

  return (
    <Section>
      <View style={styles.profile}>
        <Avatar name={name} isLarge />
        <View style={styles.texts}>
          <Text variant="title" style={styles.centered}>
            {name}
          </Text>
          <Text variant="callout" color="textSecondary" style={styles.centered}>
            {user.email}
          </Text>
        </View>
      </View>
      <ListRow
        icon="pencil-outline"
        tone="primary"
        title={translate('account.renameTitle')}
        disabled={!isLive}
        onPress={() => setIsRenaming(true)}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={translate('account.renameTitle')}
        label={translate('account.displayName')}
        hint={translate('account.renameHint')}
        autoCapitalize="words"
        autoComplete="name"
        currentName={name}
        maxCharacters={DISPLAY_NAME_MAX_LENGTH}
        onSave={renameAccount}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
