import { hasErrorCode } from '@tallystar/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useInvitationPreview } from '../../../hooks/links/useInvitationPreview';
import { useOverlayRegistry } from '../../../hooks/ui/overlayContexts';
import { pushRoute } from '../../../routes/pushRoute';
import { showToast } from '../../../toast/showToast';
import { SubmitButton } from '../../forms/SubmitButton/SubmitButton';
import { BottomSheet } from '../../ui/BottomSheet/BottomSheet';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { InvitationSummary } from './InvitationSummary';
import { UnusableInvitationSheet } from './UnusableInvitationSheet';

interface InvitationPromptProps {
  inviteCode: string;
  /** Called when the invitation is used, declined or invalid. Closing keeps it for the next launch. */
  onFinish(): void;
}

export function InvitationPrompt({ inviteCode, onFinish }: InvitationPromptProps): ReactElement {
  const { dismissSheets } = useOverlayRegistry();
  const { preview, ...previewState } = useInvitationPreview(inviteCode);
  const joinGroup = useCommand('joinGroup', { errorDisplay: 'inline' });
  const [isVisible, setIsVisible] = useState(true);
  const [hasJoined, setHasJoined] = useState(false);
  const isMember = useMyMemberships().documents.some(({ groupId }) => groupId === preview?.groupId);

  // The membership decides, not the reply, which may be lost. It also covers an existing member.
  const finishAsMember = useEffectEvent(() => {
    onFinish();
    if (preview && isVisible) {
      dismissSheets();
      pushRoute({ name: 'GroupHome', params: { groupId: preview.groupId } });
      showToast({ tone: 'success', title: `You're in ${preview.groupName}` });
    }
  });
  useEffect(() => {
    if (isMember) {
      finishAsMember();
    }
  }, [isMember]);

  async function acceptInvitation(): Promise<void> {
    if ((await joinGroup.run({ inviteCode })).isSuccess) {
      setHasJoined(true);
    }
  }

  const error = previewState.error ?? joinGroup.error;
  if (isVisible && hasErrorCode(error, 'INVALID_INVITE_CODE', 'INVALID_INPUT')) {
    return (
      <UnusableInvitationSheet
        title="This invitation doesn’t work"
        text="It’s incomplete, or it has been replaced. Ask for a new one."
        onClose={onFinish}
      />
    );
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Join this group?"
      onClose={() => setIsVisible(false)}
      footer={
        <>
          {preview && (
            <SubmitButton
              label="Join group"
              isLoading={joinGroup.isRunning || hasJoined}
              errorMessage={joinGroup.errorMessage}
              onPress={acceptInvitation}
            />
          )}
          <Button
            label="No thanks"
            variant="text"
            disabled={joinGroup.isRunning || hasJoined || hasErrorCode(error, 'OUTCOME_UNKNOWN')}
            onPress={onFinish}
          />
        </>
      }
    >
      <InvitationSummary preview={preview} {...previewState} />
      {hasErrorCode(error, 'GROUP_FULL') && (
        <Notice text={`Ask ${preview?.creatorName} to make room for you, then try again.`} />
      )}
    </BottomSheet>
  );
}
