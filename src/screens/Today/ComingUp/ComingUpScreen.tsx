import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  getUpcomingRange,
  listUpcomingItems,
  type UpcomingItem,
  type UpcomingScope,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PartialListNotice } from '../../../components/common/PartialListNotice/PartialListNotice';
import { Screen } from '../../../components/common/Screen/Screen';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { CardList } from '../../../components/ui/CardList/CardList';
import { ChipGroup } from '../../../components/ui/ChipGroup/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatDayHeading, formatGroupLabel } from '../../../format/formatAgenda';
import { formatDayRange } from '../../../format/formatDays';
import { useAgenda } from '../../../hooks/today/useAgenda';
import { useExpiringRewards } from '../../../hooks/today/useExpiringRewards';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { buildStyles } from './ComingUpScreen.styles';
import { DayStrip } from './DayStrip';
import { RewardExpiryRow } from './RewardExpiryRow';
import { UpcomingWorkRow } from './UpcomingWorkRow';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone' },
] as const;

export function ComingUpScreen({ navigation, route }: RootScreenProps<'ComingUp'>): ReactElement {
  const styles = useStyles(buildStyles);
  const agenda = useAgenda();
  const { groups, today } = agenda;
  const rewards = useExpiringRewards(groups);
  const [scope, setScope] = useState<UpcomingScope>(route.params?.scope ?? 'mine');
  const [pressedDay, setPressedDay] = useState<string | null>(null);
  const firstDay = pressedDay !== null && pressedDay > today ? pressedDay : today;
  const items = listUpcomingItems(agenda, rewards.documents, scope).filter(
    ({ day }) => day >= firstDay,
  );
  const startsAfterFirstDay = items.length > 0 && items[0]?.day !== firstDay;

  function renderHeading(day: string): ReactElement {
    return (
      <SectionTitle
        variant="overline"
        title={formatDayHeading(day, today)}
        style={styles.heading}
      />
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<UpcomingItem>): ReactElement {
    const isFirst = items[index - 1]?.day !== item.day;
    const isLast = items[index + 1]?.day !== item.day;
    const groupLabel = formatGroupLabel(groups, item.groupId);
    return (
      <View style={isLast && styles.dayEnd}>
        {isFirst && renderHeading(item.day)}
        <ListCardCell isFirst={isFirst} isLast={isLast}>
          {item.type === 'reward' ? (
            <RewardExpiryRow reward={item.reward} groupLabel={groupLabel} />
          ) : (
            <UpcomingWorkRow
              item={item}
              groupLabel={groupLabel}
              hasAvatars={scope === 'everyone'}
            />
          )}
        </ListCardCell>
      </View>
    );
  }

  const emptyFirstDay = (
    <View style={styles.dayEnd}>
      {renderHeading(firstDay)}
      <Card>
        <AppText tone="secondary">Nothing planned</AppText>
      </Card>
    </View>
  );
  const emptyState = (
    <EmptyState
      emoji="🗓️"
      title={scope === 'mine' ? 'Nothing planned for you' : 'Nothing planned'}
      text={formatDayRange({ ...getUpcomingRange(today), firstDay }, today)}
      actions={
        scope === 'mine' && (
          <Button label="See everyone's" variant="tint" onPress={() => setScope('everyone')} />
        )
      }
    />
  );

  return (
    <Screen header={<ScreenHeader title="Coming up" onBack={navigation.goBack} />}>
      <DayStrip today={today} selectedDay={firstDay} onSelect={setPressedDay} />
      <View style={styles.scope}>
        <ChipGroup label="Whose tasks" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      </View>
      <CardList
        // Another selection starts at the top of its list.
        key={`${firstDay}_${scope}`}
        isJoined
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={startsAfterFirstDay ? emptyFirstDay : null}
        ListFooterComponent={
          <>
            <PartialListNotice isPartial={agenda.isPartial || rewards.isPartial} />
            <LoadFallback state={agenda}>{items.length === 0 && emptyState}</LoadFallback>
          </>
        }
      />
    </Screen>
  );
}
