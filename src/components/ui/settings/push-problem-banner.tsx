import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { usePushProblem, usePushSettings } from '@/hooks/use-push-settings';
import { translate } from '@/lang';

/** Stays on Settings for as long as pushes cannot reach this phone. */
export function PushProblemBanner(): ReactElement | null {
  const problem = usePushProblem();
  const { permission, changePermission, retryRegistration } = usePushSettings();

  switch (problem) {
    case 'permission':
      return (
        <Banner
          icon="bell-off-outline"
          message={translate('settings.push.off')}
          detail={translate('settings.push.offDetail')}
          action={{
            label: translate(
              permission === 'requestable' ? 'settings.push.turnOn' : 'settings.push.openSettings',
            ),
            onPress: changePermission,
          }}
        />
      );
    case 'emailOnly':
      return (
        <Banner
          icon="email-outline"
          message={translate('settings.push.emailOnly')}
          detail={translate('settings.push.emailOnlyDetail')}
        />
      );
    case 'registration':
      return (
        <Banner
          icon="bell-alert-outline"
          message={translate('settings.push.failed')}
          detail={translate('settings.push.failedDetail')}
          action={{ label: translate('common.retry'), onPress: retryRegistration }}
        />
      );
    case null:
      return null;
  }
}
