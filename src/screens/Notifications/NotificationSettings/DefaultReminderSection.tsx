import type { ReactElement } from 'react';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { selectDefaultReminderMinutes } from '../../../redux/reminders/reminderSelectors';
import { useProfileSetting } from './useProfileSetting';

const TITLE = 'Remind me before my tasks';

/** The values are minutes before the deadline. */
const OFFSET_CHIPS: ChipOption<number | 'off'>[] = [
  { value: 'off', label: 'Off' },
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: '1 hour' },
  { value: 180, label: '3 hours' },
  { value: 1440, label: '1 day' },
];

export function DefaultReminderSection(): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const [offsetMinutes, setOffsetMinutes] = useProfileSetting(
    useAppSelector(selectDefaultReminderMinutes),
    defaultReminderMinutes => database.updateProfile(userId, { defaultReminderMinutes }),
  );

  return (
    <>
      <SectionTitle variant="overline" title={TITLE} />
      <ChipGroup
        isGrid
        label={TITLE}
        options={OFFSET_CHIPS}
        value={offsetMinutes ?? 'off'}
        disabled={!isOnline}
        onChange={value => setOffsetMinutes(value === 'off' ? null : value)}
      />
      <FieldMessage hint="For tasks given to you that have no reminder of their own." />
    </>
  );
}
