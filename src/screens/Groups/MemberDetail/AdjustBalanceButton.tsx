import { findSelfApprovalError, type Group, type Membership } from '@tallystar/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { useStarCommand } from '../../../hooks/actions/useStarCommand';
import { useUserId } from '../../../hooks/common/useUserId';
import { useStyles } from '../../../theme';
import { AdjustBalanceSheet } from './AdjustBalanceSheet';
import { buildStyles } from './MemberDetail.styles';

export function AdjustBalanceButton({
  group,
  member,
}: {
  group: Group;
  member: Membership;
}): ReactElement {
  const styles = useStyles(buildStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const adjustBalance = useStarCommand('adjustBalance', {
    subjectId: member.id,
    title: member.displayName,
  });
  const disabledReason = findSelfApprovalError(member.userId, useUserId(), group)
    ? 'Another admin changes your own stars.'
    : adjustBalance.disabledReason;
  return (
    <View style={styles.adjustment}>
      <Button
        icon={Sparkles}
        label="Give or take stars"
        disabled={!!disabledReason}
        onPress={() => setIsSheetVisible(true)}
      />
      <FieldMessage hint={disabledReason} />
      <AdjustBalanceSheet
        isVisible={isSheetVisible}
        member={member}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
