import type { ReactElement } from 'react';

import { ChannelEditorList } from '@/components/ui/channel-editor/channel-editor-list';
import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function ChannelEditorScreen({ route }: RootScreenProps<'ChannelEditor'>): ReactElement {
  useScreenTitle(translate('channels.title'));
  return (
    <OwnerGate serial={route.params.serial}>
      {({ serial }) => <ChannelEditorList key={serial} serial={serial} />}
    </OwnerGate>
  );
}
