import type { ReactElement } from 'react';

import type { Event } from '@/api';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useIsLive } from '@/hooks/use-connection';
import { useCurrentUser } from '@/hooks/use-session';
import { formatTimeWithSeconds } from '@/lang/time';

import { describeEvent } from './describe-event';

export function EventRow({ event }: { event: Event }): ReactElement {
  const isLive = useIsLive();
  const { icon, tone, title, details } = describeEvent(event, useCurrentUser()?.id);
  return (
    <ListRow
      testID="event-row"
      accessible
      icon={icon}
      tone={isLive ? tone : 'neutral'}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatTimeWithSeconds(event.at)}
        </Text>
      }
    />
  );
}
