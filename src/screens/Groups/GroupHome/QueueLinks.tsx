import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { formatPagedCount } from '../../../format/formatPagedCount';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { buildPendingRedemptionsQuery } from '../../../queries/rewardQueries';
import { useAppTheme, useStyles } from '../../../theme';
import { buildStyles } from './QueueLinks.styles';

const TEXT_PROPS = { tone: 'onTint', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

/** An admin's links to Approvals and Fulfillment, with the length of each queue. */
export function QueueLinks({ groupId }: { groupId: string }): ReactElement {
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const pendingSubmissions = usePagedQuery(buildPendingSubmissionsQuery(groupId));
  const pendingRedemptions = useQuery(buildPendingRedemptionsQuery(groupId));
  const queues = [
    { routeName: 'Approvals', ...pendingSubmissions },
    { routeName: 'Fulfillment', hasMore: false, ...pendingRedemptions },
  ] as const;

  return (
    <View style={styles.links}>
      {queues.map(({ routeName, status, documents, hasMore }) => (
        <AppPressable
          key={routeName}
          aria-label={
            status === 'ready'
              ? `${routeName}, ${formatPagedCount(documents.length, hasMore)} waiting`
              : routeName
          }
          onPress={() => navigation.navigate(routeName, { groupId })}
          style={styles.link}
        >
          <AppText {...TEXT_PROPS} variant="title">
            {status === 'ready' ? formatPagedCount(documents.length, hasMore) : '–'}
          </AppText>
          <AppText {...TEXT_PROPS} variant="label" style={styles.label}>
            {routeName}
          </AppText>
          <ChevronRight size={sizes.iconSmall} color={colors.onTint} />
        </AppPressable>
      ))}
    </View>
  );
}
