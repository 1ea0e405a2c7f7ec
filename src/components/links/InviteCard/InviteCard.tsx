import { findGroupFullError, getPlanLimits, isPremiumGroup, type Group } from '@tallystar/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildInviteCodeQuery } from '../../../queries/groupQueries';
import { useStyles } from '../../../theme';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';
import { PlanLimitNotice } from '../../plans/PlanLimitNotice/PlanLimitNotice';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Notice } from '../../ui/Notice/Notice';
import { InviteActions } from './InviteActions';
import { buildStyles } from './InviteCard.styles';

interface InviteCardProps {
  group: Group;
  now: number;
}

export function InviteCard({ group, now }: InviteCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [codeToReplace, setCodeToReplace] = useState<string>();
  // The reply to regenerating can precede the listener's update, and the old code no longer works.
  const [replacedCode, setReplacedCode] = useState<string>();
  const inviteCodes = useQuery(buildInviteCodeQuery(group.id));
  const inviteCode = inviteCodes.documents.find(({ id }) => id !== replacedCode)?.id;
  const groupFullError = findGroupFullError(group, now);

  const regenerateCode = useCommand('regenerateInviteCode', { errorDisplay: 'inline' });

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
        <InviteActions groupName={group.name} inviteCode={inviteCode ?? ''} />
      </Card>
      {groupFullError && !isPremiumGroup(group, now) && (
        <PlanLimitNotice groupId={group.id} error={groupFullError} />
      )}
      {groupFullError && isPremiumGroup(group, now) && (
        <Notice tone="warning" text="This group is full. Nobody can join until someone leaves." />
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
