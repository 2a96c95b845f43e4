import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

interface MembershipRowProps {
  device: DeviceDetails;
  onLeave: (device: DeviceDetails) => void;
}

/** An owner leaves from the Members screen, where another owner can be chosen first. */
export function MembershipRow({ device, onLeave }: MembershipRowProps): ReactElement {
  const navigation = useNavigation();
  const isLive = useIsLive();
  const { serial, name, assignedRole } = device;
  const rowProps = {
    icon: 'view-grid-outline',
    title: name,
    subtitle: translate(`common.role.${assignedRole}`),
  } as const;

  if (assignedRole === 'owner') {
    return (
      <ListRow
        {...rowProps}
        value={translate('members.title')}
        onPress={() => navigation.navigate('Members', { serial })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      aria-label={translate('account.leaveDevice', { deviceName: name })}
      trailing={
        <Text variant="label" color={isLive ? 'error' : 'textSecondary'}>
          {translate('account.leave')}
        </Text>
      }
      disabled={!isLive}
      onPress={() => onLeave(device)}
    />
  );
}
