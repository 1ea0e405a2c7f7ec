import { buildAppLink } from '@tallystar/domain';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { showToast } from '../../../toast/showToast';
import { AppText } from '../../ui/AppText/AppText';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { ButtonRow } from '../../ui/ButtonRow/ButtonRow';
import { QrCode } from '../../ui/QrCode/QrCode';

interface InviteActionsProps {
  groupName: string;
  /** Empty while it is not loaded, which disables the actions. */
  inviteCode: string;
}

/** Hands out an invitation as a link, a QR code or the code alone. */
export function InviteActions({ groupName, inviteCode }: InviteActionsProps): ReactElement {
  const { clipboard, links, share } = useServices();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);
  const link = buildAppLink(links.appLinkBaseUrl, { type: 'invite', code: inviteCode });
  const buttonProps = { size: 'small', disabled: inviteCode === '' } as const;

  const copyText = useAsyncAction(async (text: string, confirmation: string) => {
    await clipboard.copyText(text);
    showToast({ tone: 'success', title: confirmation });
  });
  const shareInvitation = useAsyncAction(() =>
    share.shareText(
      `Join “${groupName}” on Tallystar: ${link}\nOr enter the code ${inviteCode} in the app.`,
    ),
  );

  return (
    <>
      <Button
        {...buttonProps}
        label="Share invite link"
        icon={Share2}
        onPress={shareInvitation.run}
      />
      <ButtonRow>
        <Button
          {...buttonProps}
          label="Copy code"
          icon={Copy}
          variant="surface"
          onPress={() => copyText.run(inviteCode, 'Code copied')}
        />
        <Button
          {...buttonProps}
          label="QR code"
          icon={QrCodeIcon}
          variant="surface"
          onPress={() => setIsQrCodeVisible(true)}
        />
      </ButtonRow>
      <BottomSheet
        isVisible={isQrCodeVisible}
        title="Scan to join"
        subtitle={groupName}
        onClose={() => setIsQrCodeVisible(false)}
        footer={
          <Button
            label="Copy link"
            icon={Link}
            variant="tint"
            onPress={() => copyText.run(link, 'Link copied')}
          />
        }
      >
        <QrCode value={link} label={`QR code of the invitation to ${groupName}`} />
        <AppText tone="secondary" isCentered>
          {`Point a camera at it, or enter ${inviteCode} in the app.`}
        </AppText>
      </BottomSheet>
    </>
  );
}
