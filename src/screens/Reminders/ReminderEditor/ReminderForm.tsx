import { findReminderError, isDuplicateReminder, type ReminderRepeat } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../components/forms/DiscardGuard/useDiscardGuard';
import { NotificationAccessNotice } from '../../../components/notifications/NotificationAccess/NotificationAccessNotice';
import { NotificationAccessSheet } from '../../../components/notifications/NotificationAccess/NotificationAccessSheet';
import { BottomActionBar } from '../../../components/ui/BottomActionBar/BottomActionBar';
import { Button } from '../../../components/ui/Button/Button';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { describeError } from '../../../errors/errorMessages';
import { createSchemaResolver } from '../../../forms/createSchemaResolver';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useTargetSnapshot } from '../../../hooks/reminders/useTargetSnapshot';
import { buildMyRemindersQuery } from '../../../queries/reminderQueries';
import { selectNotificationPermission } from '../../../redux/reminders/reminderDeviceSlice';
import { hasDocument } from '../../../redux/reminders/targetSelectors';
import { createClientId } from '../../../services/common/createClientId';
import { OffsetField } from './OffsetField';
import { reminderFormSchema, type ReminderFormValues } from './reminderFormSchema';
import { ReminderPreview } from './ReminderPreview';
import { TargetField } from './TargetField';
import { useSaveReminder } from './useSaveReminder';

interface ReminderFormProps {
  reminderId: string | undefined;
  defaultValues: ReminderFormValues;
}

const REPEAT_CHIPS: ChipOption<ReminderRepeat>[] = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

const resolver = createSchemaResolver(reminderFormSchema);

export function ReminderForm({ reminderId, defaultValues }: ReminderFormProps): ReactElement {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const now = useNow();
  const offlineReason = useOfflineReason();
  const shouldAskPermission = useAppSelector(selectNotificationPermission) === 'undetermined';
  const [isAccessSheetVisible, setIsAccessSheetVisible] = useState(false);
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const save = useSaveReminder();
  const savedReminders = useQuery(buildMyRemindersQuery(userId)).documents;
  // Saving again after a timeout reuses the id, so that it cannot create a second reminder.
  const [id] = useState(() => reminderId ?? createClientId());

  const values = form.watch();
  const { target, repeat } = values;
  const snapshot = useTargetSnapshot(target);
  const offsetMinutes = reminderFormSchema.safeParse(values).data?.offsetMinutes;
  const reminder =
    target && offsetMinutes !== undefined ? { ...target, id, userId, offsetMinutes, repeat } : null;

  function getInvalidReason(): string | undefined {
    if (target && snapshot.document === undefined) {
      return 'Waiting for its date to load';
    }
    if (!hasDocument(snapshot)) {
      return 'Choose what to be reminded about';
    }
    if (!reminder) {
      return 'Enter the number of minutes';
    }
    if (isDuplicateReminder(reminder, savedReminders)) {
      return 'You already have this reminder';
    }
    const error = findReminderError(reminder, snapshot, now);
    return error ? describeError(error) : undefined;
  }

  async function saveAndClose(): Promise<void> {
    const outcome = reminder && hasDocument(snapshot) ? await save.run(reminder, snapshot) : null;
    if (outcome?.isSuccess && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  const disabledReason = offlineReason ?? getInvalidReason();
  return (
    <>
      <FormScrollView>
        <TargetField
          target={target}
          snapshot={snapshot}
          now={now}
          onChange={value => form.setValue('target', value, { shouldDirty: true })}
        />
        <OffsetField control={form.control} targetType={target?.targetType ?? 'taskDeadline'} />
        <SectionTitle
          variant="overline"
          title={target?.targetType === 'taskSeries' ? "Repeat until it's done" : 'Repeat'}
        />
        <ChipGroup
          label="Repeat"
          options={REPEAT_CHIPS}
          value={repeat}
          onChange={value => form.setValue('repeat', value, { shouldDirty: true })}
        />
        {reminder && hasDocument(snapshot) && (
          <ReminderPreview timing={reminder} state={snapshot} now={now} />
        )}
        {!shouldAskPermission && <NotificationAccessNotice />}
      </FormScrollView>
      <BottomActionBar hint={disabledReason}>
        {!disabledReason && save.error && <Notice tone="danger" text={save.errorMessage} />}
        <Button
          label="Save reminder"
          isLoading={save.isRunning}
          disabled={disabledReason !== undefined}
          onPress={shouldAskPermission ? () => setIsAccessSheetVisible(true) : saveAndClose}
        />
      </BottomActionBar>
      <NotificationAccessSheet
        isVisible={isAccessSheetVisible}
        onAnswer={saveAndClose}
        onClose={() => setIsAccessSheetVisible(false)}
      />
      {discardSheet}
    </>
  );
}
