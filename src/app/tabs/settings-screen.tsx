import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppVersion } from '@/components/app-version';
import { Avatar } from '@/components/avatar';
import { LargeTitle } from '@/components/large-title';
import { ListRow } from '@/components/list-row';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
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
      <AppVersion />
    </ScrollScreen>
  );
}
