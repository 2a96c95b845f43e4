import type { ReactElement } from 'react';

import { useOpenedMessageNavigation } from '@/hooks/use-opened-message-navigation';

import { AlarmBanner } from './alarm-banner';

/** Shows the banner above every screen and sheet, and opens the alarm of a tapped notification. */
export function AlarmOverlay(): ReactElement {
  useOpenedMessageNavigation();
  return <AlarmBanner />;
}
