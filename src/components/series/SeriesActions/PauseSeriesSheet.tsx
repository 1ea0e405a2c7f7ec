import { getDayBounds, type TaskSeries } from '@tallystar/domain';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { formatDayLabel } from '../../../format';
import { useCommand } from '../../../hooks/actions/useCommand';
import { showToast } from '../../../toast/showToast';
import { CommandConfirmSheet } from '../../forms/CommandConfirmSheet/CommandConfirmSheet';
import { DateSheet } from '../../forms/DateSheet/DateSheet';
import { OptionalValueRow } from '../../forms/Editor/OptionalValueRow';

interface PauseSeriesSheetProps {
  series: TaskSeries;
  now: number;
  onClose(): void;
}

export function PauseSeriesSheet({ series, now, onClose }: PauseSeriesSheetProps): ReactElement {
  const { groupId, id: seriesId, recurrence } = series;
  const command = useCommand('pauseSeries', { errorDisplay: 'inline' });
  const [lastPausedDate, setLastPausedDate] = useState<number | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);

  async function pauseSeries(): Promise<void> {
    const resumeAt =
      lastPausedDate === null
        ? null
        : getDayBounds(dayjs(lastPausedDate).format('YYYY-MM-DD'), recurrence.timeZone).endAt;
    const { isSuccess } = await command.run({ groupId, seriesId, resumeAt });
    if (isSuccess) {
      onClose();
      showToast({ tone: 'success', title: 'Repeating is paused' });
    }
  }

  if (isPickingDate) {
    return (
      <DateSheet
        isVisible
        title="Last day off"
        mode="date"
        value={lastPausedDate}
        shortcuts={[
          { label: 'In 1 week', value: dayjs(now).add(1, 'week').valueOf() },
          { label: 'In 2 weeks', value: dayjs(now).add(2, 'week').valueOf() },
        ]}
        onConfirm={setLastPausedDate}
        onClear={() => setLastPausedDate(null)}
        onClose={() => setIsPickingDate(false)}
      />
    );
  }
  return (
    <CommandConfirmSheet
      command={command}
      title={`Pause “${series.title}”?`}
      message="Dates in the pause are skipped, the current one too. Nobody misses them, and no turn is used."
      confirmLabel="Pause"
      onConfirm={pauseSeries}
      onClose={onClose}
    >
      <OptionalValueRow
        icon={Calendar}
        title="Last day off"
        valueText={lastPausedDate === null ? null : formatDayLabel(lastPausedDate, now)}
        emptyText="Not set"
        hint={lastPausedDate === null ? 'It stays paused until an admin resumes it.' : null}
        onPress={() => setIsPickingDate(true)}
      />
    </CommandConfirmSheet>
  );
}
