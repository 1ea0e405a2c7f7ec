import { findGroupFullError, getPlanLimits, isPremiumGroup, type Group } from '@tallystar/domain';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { PlanLimitNotice } from '../../../components/plans/PlanLimitNotice/PlanLimitNotice';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow/ButtonRow';
import { Card } from '../../../components/ui/Card/Card';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useServices } from '../../../hooks/common/useServices';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildInviteCodeQuery } from '../../../queries/groupQueries';
import { useStyles } from '../../../theme';
import { showToast } from '../../../toast/showToast';
import { buildStyles } from './InviteCard.styles';

interface InviteCardProps {
  group: Group;
  now: number;
}

export function InviteCard({ group, now }: InviteCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { clipboard, share } = useServices();
  const [codeToReplace, setCodeToReplace] = useState<string>();
  // The reply to regenerating can precede the listener's update, and the old code no longer works.
  const [replacedCode, setReplacedCode] = useState<string>();
  const inviteCodes = useQuery(buildInviteCodeQuery(group.id));
  const inviteCode = inviteCodes.documents.find(({ id }) => id !== replacedCode)?.id;
  const groupFullError = findGroupFullError(group, now);

  const regenerateCode = useCommand('regenerateInviteCode', { errorDisplay: 'inline' });
  const copyCode = useAsyncAction(async (code: string) => {
    await clipboard.copyText(code);
    showToast({ tone: 'success', title: 'Code copied' });
  });
  const shareCode = useAsyncAction((code: string) =>
    share.shareText(
      `Join “${group.name}” on Tallystar! Open the app, tap Join by code and enter ${code}`,
    ),
  );

  async function confirmRegeneration(): Promise<void> {
    const outcome = await regenerateCode.run({ groupId: group.id });
    if (outcome.isSuccess) {
      setReplacedCode(codeToReplace);
      setCodeToReplace(undefined);
    }
  }

  if (inviteCodes.status === 'failed') {
    return (
      <Notice
        tone="danger"
        text="The invite code didn't load."
        action={{ label: 'Try again', onPress: inviteCodes.retry }}
      />
    );
  }
  return (
    <>
      <Card variant="tint">
        <View style={styles.row}>
          <View style={styles.details}>
            <AppText role="heading" variant="overline" tone="onTint">
              Invite code
            </AppText>
            {inviteCode ? (
              <AppText
                selectable
                aria-label={[...inviteCode].join(' ')}
                variant="title"
                tone="onTint"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.code}
              >
                {inviteCode}
              </AppText>
            ) : (
              <AppText variant="heading" tone="onTint">
                {inviteCodes.status === 'offline' ? 'Reconnect to see it' : 'Loading…'}
              </AppText>
            )}
            <AppText variant="caption" tone="onTint">
              {`${group.memberIds.length} of ${getPlanLimits(group, now).maxMembers} seats used`}
            </AppText>
          </View>
          <IconButton
            icon={RefreshCw}
            label="Regenerate code"
            disabled={!inviteCode}
            onPress={() => setCodeToReplace(inviteCode)}
          />
        </View>
        <ButtonRow>
          <Button
            label="Copy"
            accessibilityLabel="Copy code"
            icon={Copy}
            variant="surface"
            size="small"
            disabled={!inviteCode}
            onPress={() => inviteCode && copyCode.run(inviteCode)}
          />
          <Button
            label="Share"
            accessibilityLabel="Share code"
            icon={Share2}
            size="small"
            disabled={!inviteCode}
            onPress={() => inviteCode && shareCode.run(inviteCode)}
          />
        </ButtonRow>
      </Card>
      {groupFullError && !isPremiumGroup(group, now) && (
        <PlanLimitNotice groupId={group.id} error={groupFullError} />
      )}
      {!!codeToReplace && (
        <CommandConfirmSheet
          command={regenerateCode}
          title="Regenerate the code?"
          message={`${codeToReplace} stops working, so anyone who hasn't joined yet needs the new code. Current members stay.`}
          confirmLabel="Regenerate"
          onConfirm={confirmRegeneration}
          onClose={() => setCodeToReplace(undefined)}
        />
      )}
    </>
  );
}
