import {
  addDays,
  countDays,
  findAbsenceRangeError,
  findPlannedAbsence,
  getMinAbsenceDay,
  getRangeBounds,
  MAX_ABSENCE_DAYS,
  type DayRange,
  type Group,
  type Membership,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../format';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { CommandFormSheet } from '../../forms/CommandFormSheet/CommandFormSheet';
import { DayRangeField } from '../../forms/DayRangeField/DayRangeField';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { FieldMessage } from '../../ui/FieldMessage/FieldMessage';

interface AbsenceSheetProps {
  group: Group;
  /** Null for the whole group. */
  member: Membership | null;
  actor: Membership;
  today: string;
  onClose(): void;
}

const DEFAULT_DAY_COUNT = 7;

export function AbsenceSheet({
  group,
  member,
  actor,
  today,
  onClose,
}: AbsenceSheetProps): ReactElement {
  const userId = member?.userId ?? null;
  const absence = findPlannedAbsence(group, userId, today);
  const isOnline = useIsOnline();
  const setAbsence = useCommand('setAbsence', { errorDisplay: 'inline' });
  const [range, setRange] = useState<DayRange>(
    absence ?? { firstDay: addDays(today, 1), lastDay: addDays(today, DEFAULT_DAY_COUNT) },
  );
  const rangeError = findAbsenceRangeError(group, actor, userId, range, today);
  const rangeErrorMessage =
    rangeError?.details.field === 'startAt'
      ? 'Choose a later first day.'
      : `Choose up to ${MAX_ABSENCE_DAYS} days.`;

  async function saveAbsence(newRange: DayRange | null): Promise<void> {
    const bounds = newRange
      ? getRangeBounds(newRange, group.timeZone)
      : { startAt: null, endAt: null };
    const outcome = await setAbsence.run({ groupId: group.id, userId, ...bounds });
    if (outcome.isSuccess) {
      onClose();
    }
  }
  const removal = useAsyncAction(() => saveAbsence(null));
  const isSaving = setAbsence.isRunning && !removal.isRunning;

  return (
    <CommandFormSheet
      isVisible
      title={
        userId === actor.userId
          ? 'When are you away?'
          : `When is ${member?.displayName ?? 'everyone'} away?`
      }
      submitLabel={`Save ${formatCount(countDays(range.firstDay, range.lastDay), 'day')} away`}
      command={{ ...setAbsence, isRunning: isSaving }}
      onSubmit={() => !rangeError && saveAbsence(range)}
      onClose={onClose}
    >
      <AppText tone="secondary">
        {member
          ? 'Nothing is assigned on these days, turns go to someone else, and the streak is safe.'
          : 'Repeating tasks pause on these days, and all streaks are safe.'}
      </AppText>
      <DayRangeField
        value={range}
        today={today}
        minDay={getMinAbsenceDay(actor, today)}
        onChange={setRange}
      />
      <FieldMessage
        error={rangeError && rangeErrorMessage}
        hint={range.firstDay < today ? 'Anything missed on these days no longer counts.' : null}
      />
      {absence && (
        <Button
          label="Remove dates"
          variant="dangerOutline"
          size="small"
          isLoading={removal.isRunning}
          disabled={isSaving || !isOnline}
          onPress={removal.run}
        />
      )}
    </CommandFormSheet>
  );
}
