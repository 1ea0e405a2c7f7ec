import { searchItems, type Group } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { CommandFormSheet } from '../../../components/forms/CommandFormSheet/CommandFormSheet';
import { AppText } from '../../../components/ui/AppText/AppText';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { DividedList } from '../../../components/ui/DividedList/DividedList';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SearchField } from '../../../components/ui/SearchField/SearchField';
import { formatTimeZone, getDeviceTimeZone } from '../../../format/timeZones';
import { useCommand } from '../../../hooks/actions/useCommand';
// The tz database's zone.tab, limited to names that older phones also know. Hermes cannot list them.
import TIME_ZONE_NAMES from './timeZoneNames.json';

interface TimeZoneSheetProps {
  group: Group;
  onClose(): void;
}

const MAX_RESULT_COUNT = 8;

export function TimeZoneSheet({ group, onClose }: TimeZoneSheetProps): ReactElement {
  const editGroup = useCommand('editGroup', { errorDisplay: 'inline' });
  const [deviceZone] = useState(getDeviceTimeZone);
  const [selectedZone, setSelectedZone] = useState(group.timeZone);
  const [searchText, setSearchText] = useState('');
  const timeZones =
    searchText.trim() === ''
      ? [...new Set([group.timeZone, deviceZone, selectedZone])]
      : searchItems(TIME_ZONE_NAMES, searchText, name => name).slice(0, MAX_RESULT_COUNT);

  async function saveTimeZone(): Promise<void> {
    const outcome = await editGroup.run({ groupId: group.id, timeZone: selectedZone });
    if (outcome.isSuccess) {
      onClose();
    }
  }

  return (
    <CommandFormSheet
      isVisible
      title="Time zone"
      submitLabel={`Use ${formatTimeZone(selectedZone)} time`}
      command={editGroup}
      onSubmit={saveTimeZone}
      onClose={onClose}
    >
      <SearchField label="Search for a city" value={searchText} onChangeText={setSearchText} />
      <DividedList>
        {timeZones.map(timeZone => (
          <ListRow
            key={timeZone}
            role="radio"
            title={formatTimeZone(timeZone)}
            subtitle={timeZone === deviceZone ? 'Same as this device' : timeZone.split('/')[0]}
            isChecked={timeZone === selectedZone}
            trailing={<CheckIndicator isChecked={timeZone === selectedZone} />}
            onPress={() => setSelectedZone(timeZone)}
          />
        ))}
      </DividedList>
      <AppText variant="caption" tone="secondary">
        {timeZones.length === 0
          ? 'No match. Try your capital, or the biggest city near you.'
          : "It sets when the group's day ends. Tasks that already exist keep their day."}
      </AppText>
    </CommandFormSheet>
  );
}
