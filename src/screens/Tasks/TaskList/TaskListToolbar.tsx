import { TASK_LIST_FILTERS, type TaskListFilter } from '@tallystar/domain';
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
}

const FILTER_LABELS: Record<TaskListFilter, string> = {
  open: 'Open',
  mine: 'Mine',
  submitted: 'Submitted',
  done: 'Done',
};

export function TaskListToolbar({
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: TaskListToolbarProps): ReactElement {
  const styles = useStyles(buildStyles);

  if (searchText !== null) {
    return (
      <View style={styles.searchRow}>
        <SearchField
          label="Search open tasks"
          value={searchText}
          onChangeText={onSearchTextChange}
          autoFocus
          style={styles.searchField}
        />
        <Button variant="text" label="Cancel" onPress={() => onSearchTextChange(null)} />
      </View>
    );
  }
  return (
    <View style={styles.filterRow}>
      <View role="radiogroup" aria-label="Filter" style={styles.filters}>
        {TASK_LIST_FILTERS.map(option => (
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
      <IconButton
        icon={Search}
        label="Search"
        iconTone="secondary"
        onPress={() => onSearchTextChange('')}
        style={styles.searchButton}
      />
    </View>
  );
}
