import type { GroupType } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { InviteCard } from '../../../components/links/InviteCard/InviteCard';
import { AddManagedMemberSheet } from '../../../components/managedMembers/AddManagedMemberSheet/AddManagedMemberSheet';
import { AppText } from '../../../components/ui/AppText/AppText';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatRole } from '../../../format/roleLabels';
import { useNow } from '../../../hooks/common/useNow';
import type { SetupStepProps } from './setupSteps';

const INVITATION_HINTS: Record<GroupType, string> = {
  family: 'Invite anyone who has their own email.',
  flatShare: 'No need to wait. Flatmates get their turns when they join.',
  club: 'No need to wait. Members sign up for jobs when they join.',
};

export function MembersStep({ group, groupType, members, onNext }: SetupStepProps): ReactElement {
  const now = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isFamily = groupType === 'family';
  const invitation = (
    <>
      <InviteCard group={group} now={now} />
      <AppText variant="caption" tone="secondary" isCentered>
        {INVITATION_HINTS[groupType]}
      </AppText>
    </>
  );

  return (
    <>
      <FormScrollView>
        {!isFamily && invitation}
        <ListCard>
          {members.map(member => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar member={member} size="large" />}
              title={member.displayName}
              subtitle={formatRole(member)}
            />
          ))}
          {isFamily && (
            <ListRow
              leading={<IconTile icon={Plus} />}
              title="Add a child"
              titleTone="primary"
              subtitle="No email needed"
              accessibilityLabel="Add a child"
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </ListCard>
        {isFamily && invitation}
      </FormScrollView>
      <BottomActionBar>
        <Button label="Next" onPress={onNext} />
      </BottomActionBar>
      <AddManagedMemberSheet
        groupId={group.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
