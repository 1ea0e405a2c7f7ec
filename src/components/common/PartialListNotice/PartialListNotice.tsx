import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice/Notice';

/** Sits above a list, and appears while only a part of that list is on the device. */
export function PartialListNotice({ isPartial }: { isPartial: boolean }): ReactElement | null {
  return isPartial ? (
    <Notice
      tone="warning"
      icon={CloudOff}
      text="Only part of this list is on this device. The rest loads once you're connected."
    />
  ) : null;
}
