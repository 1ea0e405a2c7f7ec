import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AdminOnlyState } from '../../../components/groups/AdminOnlyState/AdminOnlyState';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { joinDetails } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { SeriesRow } from './SeriesRow';

export function SeriesListScreen({ route }: RootScreenProps<'SeriesList'>): ReactElement {
  const { groupId } = route.params;
  const navigation = useAppNavigation();
  const now = useNow();
  const { membership, isAdmin } = useGroup(groupId);
  const query = useQuery(buildActiveSeriesQuery(groupId));
  useHeaderToasts();
  // By title, so that a row keeps its position when it is paused or resumed.
  const seriesList = [...query.documents].sort((first, second) =>
    first.title.localeCompare(second.title),
  );
  const pausedCount = seriesList.filter(({ status }) => status === 'paused').length;
  const runningCount = seriesList.length - pausedCount;
  const subtitle = joinDetails(
    runningCount > 0 && `${runningCount} running`,
    pausedCount > 0 && `${pausedCount} paused`,
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Repeating tasks" subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      {membership && !isAdmin ? (
        <AdminOnlyState />
      ) : (
        <CardList
          isJoined
          data={seriesList}
          renderItem={({ item: series, index }) => (
            <ListCardCell isFirst={index === 0} isLast={index === seriesList.length - 1}>
              <SeriesRow key={series.id} series={series} now={now} />
            </ListCardCell>
          )}
          ListEmptyComponent={
            <LoadFallback state={query}>
              <EmptyState
                emoji="🔁"
                title="Nothing repeats yet"
                text="Make a task daily or weekly, and it comes back by itself."
                actions={
                  <Button
                    icon={Plus}
                    label="Add a task"
                    onPress={() => navigation.navigate('TaskEditor', { groupId })}
                  />
                }
              />
            </LoadFallback>
          }
        />
      )}
    </Screen>
  );
}
