import type { EditGroupInput } from '@tallystar/domain';
import { recordAvailabilityChange } from '../availability/availabilityChanges';
import type { GroupCommandContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { assertTimeZone } from '../days/timeZones';

export async function editGroup(
  context: GroupCommandContext,
  input: EditGroupInput,
): Promise<void> {
  const { database, transaction, group } = context;
  const timeZone = input.timeZone ?? group.timeZone;
  assertTimeZone(timeZone, 'timeZone');

  updateDocument(transaction, database.groups.doc(group.id), {
    name: input.name ?? group.name,
    emoji: input.emoji ?? group.emoji,
    timeZone,
    isTimeZoneSet: group.isTimeZoneSet || input.timeZone !== undefined,
    isApprovalRequiredByDefault:
      input.isApprovalRequiredByDefault ?? group.isApprovalRequiredByDefault,
  });
  if (timeZone !== group.timeZone) {
    recordAvailabilityChange(context, { type: 'timeZone', userId: null });
  }
}
