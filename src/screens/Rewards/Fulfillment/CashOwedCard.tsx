import type { CashOwed } from '@tallystar/domain';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { Card } from '../../../components/ui/Card/Card';
import { NonShrinkingView } from '../../../components/ui/NonShrinkingView/NonShrinkingView';
import { ShowAllButton } from '../../../components/ui/ShowAllButton/ShowAllButton';
import { formatRewardCash } from '../../../format/formatRewards';
import type { MembersState } from '../../../hooks/groups/useMembers';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './CashOwedCard.styles';

interface CashOwedCardProps {
  totals: CashOwed[];
  getMember: MembersState['getMember'];
}

const COLLAPSED_TOTAL_COUNT = 4;

export function CashOwedCard({ totals, getMember }: CashOwedCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { colors, sizes } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTotals = isExpanded ? totals : totals.slice(0, COLLAPSED_TOTAL_COUNT);
  return (
    <Card variant="tint">
      <AppText role="heading" variant="overline" tone="onTint">
        Cash owed
      </AppText>
      <NonShrinkingView>
        <View style={styles.totals}>
          {totals.length === 0 && (
            <AppText variant="subheading" tone="onTint">
              All settled
            </AppText>
          )}
          {visibleTotals.map(({ userId, currency, cashAmount }) => {
            const member = userId === null ? null : getMember(userId);
            const recipient = member?.label ?? 'Everyone';
            const amount = formatRewardCash(cashAmount, currency);
            return (
              <View
                key={`${userId}/${currency}`}
                accessible
                aria-label={`${recipient}: ${amount}`}
                style={styles.row}
              >
                {member ? (
                  <Avatar {...member} size="small" />
                ) : (
                  <Users size={sizes.iconLarge} color={colors.onTint} />
                )}
                <View style={styles.texts}>
                  <AppText
                    variant="subheading"
                    tone="onTint"
                    numberOfLines={2}
                    style={styles.recipient}
                  >
                    {recipient}
                  </AppText>
                  <AppText variant="heading" tone="onTint">
                    {amount}
                  </AppText>
                </View>
              </View>
            );
          })}
        </View>
      </NonShrinkingView>
      {totals.length > COLLAPSED_TOTAL_COUNT && (
        <ShowAllButton
          variant="surface"
          rowCount={totals.length}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Card>
  );
}
