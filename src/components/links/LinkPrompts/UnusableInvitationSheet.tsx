import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';

interface UnusableInvitationSheetProps {
  title: string;
  text: string;
  onClose(): void;
}

export function UnusableInvitationSheet({
  title,
  text,
  onClose,
}: UnusableInvitationSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <AppText tone="secondary">{text}</AppText>
    </BottomSheet>
  );
}
