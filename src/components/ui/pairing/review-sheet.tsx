import type { ReactElement } from 'react';

import type { DeviceSummary, Pairing } from '@/api';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { SheetRows } from '@/components/sheet';
import { useAppSelector } from '@/hooks/use-store';
import { translate } from '@/lang';
import { selectDetailsByName } from '@/store/devices/selectors';

import { OutputChangeList } from './output-change-list';
import { listOutputChanges } from './output-changes';

interface PairingChange {
  device: DeviceSummary;
  saved: Pairing;
  next: Pairing;
}

interface ReviewSheetProps extends PairingChange {
  isOpen: boolean;
  isLoading: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

function describeChange(
  { device, saved, next }: PairingChange,
  nameBySerial: Map<string, string>,
): string {
  const getName = (serial: string): string => nameBySerial.get(serial) ?? serial;
  const formerPartnerSerial =
    saved.partnerSerial === next.partnerSerial ? null : saved.partnerSerial;
  const sentences = [
    translate(`pairing.review.${next.mode}`, {
      name: device.name,
      partner: getName(next.partnerSerial ?? ''),
    }),
    next.partnerSerial && translate(`pairing.review.linkLoss.${next.linkLossState}`),
    formerPartnerSerial &&
      translate('pairing.review.partnerReleased', { name: getName(formerPartnerSerial) }),
    saved.mode === 'netPair' &&
      next.mode !== 'netPair' &&
      translate('pairing.review.rolesRestored'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ReviewSheet({
  device,
  saved,
  next,
  ...sheetProps
}: ReviewSheetProps): ReactElement {
  const devices = useAppSelector(selectDetailsByName);
  const nameBySerial = new Map(devices.map(({ serial, name }) => [serial, name]));
  // The user may not be a member of a former partner, and cannot read its channels then.
  const groups = listOutputChanges(device.serial, saved, next).filter(({ serial }) =>
    nameBySerial.has(serial),
  );

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="swap-horizontal"
      title={translate('pairing.review.title')}
      message={describeChange({ device, saved, next }, nameBySerial)}
      confirmLabel={translate('pairing.review.confirm')}
    >
      {groups.map((group) => (
        <SheetRows key={group.serial}>
          <OutputChangeList {...group} />
        </SheetRows>
      ))}
    </ConfirmationSheet>
  );
}
