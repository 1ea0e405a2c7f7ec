import type { Contribution } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatDayAndTime, formatSignedNumber, formatStars } from '../../../format';
import type { MembersState } from '../../../hooks/groups/useMembers';

interface ContributionRowProps {
  contribution: Contribution;
  getMember: MembersState['getMember'];
  now: number;
}

export const ContributionRow = memo(function ContributionRow({
  contribution: { userId, stars, createdAt },
  getMember,
  now,
}: ContributionRowProps): ReactElement {
  const member = getMember(userId);
  const time = formatDayAndTime(createdAt, now);
  return (
    <ListRow
      accessibilityLabel={`${member.label} chipped in ${formatStars(stars)}, ${time}`}
      leading={<Avatar {...member} />}
      title={member.label}
      titleLineCount={1}
      subtitle={time}
      trailing={
        <AppText variant="subheading" tone="primary">
          {formatSignedNumber(stars)}
        </AppText>
      }
    />
  );
});
