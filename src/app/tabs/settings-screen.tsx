import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { LargeTitle } from '@/components/large-title';
import { ListRow } from '@/components/list-row';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { NotificationSection } from '@/components/ui/settings/notification-section';
import { PushProblemBanner } from '@/components/ui/settings/push-problem-banner';
import { SignOutSection } from '@/components/ui/settings/sign-out-section';
import { useCurrentUser } from '@/hooks/use-session';
import { translate } from '@/lang';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const name = user?.displayName ?? translate('settings.account');
  return (
    <ScrollScreen isTopLevel>
      <LargeTitle title={translate('settings.title')} />
      <OfflineBanner />
      <PushProblemBanner />
      <Section>
        <ListRow
          testID="account-row"
          leading={<Avatar name={name} isLarge />}
          title={name}
          subtitle={user?.email}
          onPress={() => navigation.navigate('Account')}
        />
      </Section>
      <NotificationSection />
      <SignOutSection />
      <Text variant="caption" color="textSecondary" style={styles.version}>
        {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
