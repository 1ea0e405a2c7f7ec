import {
  EXPORT_DATASETS,
  getDay,
  getPeriod,
  getPreviousPeriod,
  getRangeBounds,
  type DayRange,
  type ExportDataset,
  type Group,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { ScrollableLoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { DayRangeField } from '../../../components/forms/DayRangeField/DayRangeField';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatDayRange } from '../../../format/formatDays';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useGroupToday } from '../../../hooks/groups/useGroupToday';
import type { RootScreenProps } from '../../../routes/routes';
import { ExportBar } from './ExportBar';
import { useExport } from './useExport';

type RangeName = 'thisMonth' | 'lastMonth' | 'allTime' | 'custom';

const DATASET_TEXTS: Record<ExportDataset, { title: string; subtitle: string }> = {
  ledger: { title: 'Star history', subtitle: 'Every star earned or spent' },
  enrollments: { title: 'Task results', subtitle: 'What was done or missed' },
  members: { title: 'Member totals', subtitle: 'One row per person' },
};

const RANGE_OPTIONS: ChipOption<RangeName>[] = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'allTime', label: 'All time' },
  { value: 'custom', label: 'Choose dates' },
];

function ExportForm({ group }: { group: Group }): ReactElement {
  const today = useGroupToday(group.id);
  const thisMonth = getPeriod('month', today);
  const [dataset, setDataset] = useState<ExportDataset>('ledger');
  const [rangeName, setRangeName] = useState<RangeName>('thisMonth');
  const [customRange, setCustomRange] = useState<DayRange>({
    firstDay: thisMonth.firstDay,
    lastDay: today,
  });
  const range = {
    thisMonth,
    lastMonth: getPreviousPeriod(thisMonth),
    allTime: { firstDay: getDay(group.createdAt, group.timeZone), lastDay: today },
    custom: customRange,
  }[rangeName];
  const { state, start, cancel } = useExport({
    groupId: group.id,
    dataset,
    ...getRangeBounds(range, group.timeZone),
  });
  const isRunning = state.status === 'running';

  return (
    <>
      <FormScrollView>
        <SectionTitle variant="overline" title="What" />
        <ListCard>
          {EXPORT_DATASETS.map(option => (
            <ListRow
              key={option}
              {...DATASET_TEXTS[option]}
              role="radio"
              isChecked={option === dataset}
              trailing={<CheckIndicator isChecked={option === dataset} />}
              disabled={isRunning}
              onPress={() => setDataset(option)}
            />
          ))}
        </ListCard>
        <SectionTitle
          variant="overline"
          title="When"
          trailing={
            <AppText variant="caption" tone="secondary">
              {formatDayRange(range, today)}
            </AppText>
          }
        />
        <ChipGroup
          label="Dates"
          isFilled
          options={RANGE_OPTIONS}
          value={rangeName}
          disabled={isRunning}
          onChange={setRangeName}
        />
        {rangeName === 'custom' && (
          <Card>
            <DayRangeField value={customRange} today={today} onChange={setCustomRange} />
          </Card>
        )}
        <AppText variant="caption" tone="secondary">
          The file opens in Excel, Numbers and Sheets. It has no email addresses.
        </AppText>
      </FormScrollView>
      <ExportBar state={state} onStart={start} onCancel={cancel} />
    </>
  );
}

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactElement {
  const { group, isAdmin, ...loadState } = useGroup(route.params.groupId);
  const subtitle = group ? `${isAdmin ? 'Everyone' : 'Only you'} in ${group.name}` : undefined;
  return (
    <Screen header={<ScreenHeader title="Export" subtitle={subtitle} onBack={navigation.goBack} />}>
      {group ? <ExportForm group={group} /> : <ScrollableLoadFallback state={loadState} />}
    </Screen>
  );
}
