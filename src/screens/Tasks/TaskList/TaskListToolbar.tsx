import type { TaskListFilter } from '@tallystar/domain';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { Chip } from '../../../components/ui/Chip/Chip';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { SearchField } from '../../../components/ui/SearchField/SearchField';
import { useStyles } from '../../../theme';
import { buildStyles } from './TaskListToolbar.styles';

interface TaskListToolbarProps {
  filter: TaskListFilter;
  onFilterChange: (filter: TaskListFilter) => void;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
  isAdmin: boolean;
}

const FILTER_LABELS: Record<TaskListFilter, string> = {
  open: 'Open',
  mine: 'Mine',
  submitted: 'Submitted',
  done: 'Done',
  archived: 'Archived',
};

const COMMON_FILTERS: TaskListFilter[] = ['open', 'mine', 'submitted', 'done'];

export function TaskListToolbar({
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
  isAdmin,
}: TaskListToolbarProps): ReactElement {
  const styles = useStyles(buildStyles);
  const isSearching = searchText !== null;
  const hasArchivedFilter = filter === 'archived' || (isAdmin && isSearching);
  const filters: TaskListFilter[] = hasArchivedFilter
    ? [...COMMON_FILTERS, 'archived']
    : COMMON_FILTERS;

  return (
    <>
      {isSearching && (
        <View style={styles.searchRow}>
          <SearchField
            label="Search tasks"
            value={searchText}
            onChangeText={onSearchTextChange}
            autoFocus
            style={styles.searchField}
          />
          <Button variant="text" label="Cancel" onPress={() => onSearchTextChange(null)} />
        </View>
      )}
      <View style={styles.filterRow}>
        <View role="radiogroup" aria-label="Filter" style={styles.filters}>
          {filters.map(option => (
            <Chip
              key={option}
              role="radio"
              label={FILTER_LABELS[option]}
              isSelected={option === filter}
              onPress={() => onFilterChange(option)}
              style={styles.filterChip}
            />
          ))}
        </View>
        {!isSearching && (
          <IconButton
            icon={Search}
            label="Search"
            iconTone="secondary"
            onPress={() => onSearchTextChange('')}
            style={styles.searchButton}
          />
        )}
      </View>
    </>
  );
}
