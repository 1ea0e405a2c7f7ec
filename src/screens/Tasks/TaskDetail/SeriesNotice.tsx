import type { TaskSeries } from '@tallystar/domain';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui/Notice/Notice';
import { describeSeriesPause } from '../../../format';

/** Why a series has no next occurrence. */
export function SeriesNotice({
  series,
  now,
}: {
  series: TaskSeries;
  now: number;
}): ReactElement | null {
  switch (series.status) {
    case 'running':
      return null;
    case 'ended':
      return <Notice tone="neutral" icon={CircleStop} text="This task has stopped repeating." />;
    case 'paused':
      return (
        <Notice
          tone="warning"
          icon={Pause}
          title={describeSeriesPause(series, now)}
          text={
            series.pauseReason === 'planLimit'
              ? 'This group has as many open tasks as its plan allows.'
              : 'Nobody misses it meanwhile.'
          }
        />
      );
  }
}
