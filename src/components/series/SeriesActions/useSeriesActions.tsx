import type { TaskSeries } from '@tallystar/domain';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { StatusChangeSheet } from '../../tasks/StatusChangeSheet/StatusChangeSheet';
import type { SheetAction } from '../../ui/ActionSheet/ActionSheet';
import { PauseSeriesSheet } from './PauseSeriesSheet';

interface SeriesActions {
  /** Empty without a series, and once it has ended. */
  seriesActions: SheetAction[];
  /** The caller renders this. */
  seriesSheets: ReactNode;
}

/** An admin's menu items to pause, resume and end `series`. */
export function useSeriesActions(series: TaskSeries | null, now: number): SeriesActions {
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'pause' | 'resume' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!series || series.status === 'ended') {
    return { seriesActions: [], seriesSheets: null };
  }
  const input = { groupId: series.groupId, seriesId: series.id };
  const actions: SheetAction[] = [
    series.status === 'paused'
      ? { label: 'Resume repeating', icon: Play, onPress: () => setOpenSheet('resume') }
      : { label: 'Pause repeating', icon: Pause, onPress: () => setOpenSheet('pause') },
    {
      label: 'Stop repeating',
      icon: CircleStop,
      isDestructive: true,
      onPress: () => setOpenSheet('end'),
    },
  ];

  return {
    seriesActions: actions.map(action => ({ ...action, disabledReason: offlineReason })),
    seriesSheets: (
      <>
        {openSheet === 'pause' && (
          <PauseSeriesSheet series={series} now={now} onClose={closeSheet} />
        )}
        {openSheet === 'resume' && (
          <StatusChangeSheet
            commandName="resumeSeries"
            input={input}
            message={`“${series.title}” comes back with its next date.`}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'end' && (
          <StatusChangeSheet
            commandName="endSeries"
            input={input}
            message={`“${series.title}” won't come back, and the current one is skipped. Finished work and its stars stay. This can't be undone.`}
            onClose={closeSheet}
          />
        )}
      </>
    ),
  };
}
