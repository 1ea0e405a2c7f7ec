import type { ReminderTarget } from '@tallystar/domain';
import type { GroupCommandContext } from '../commands/commandContext';
import { readTargetWithExport, removeExporter } from './calendarExports';

export async function releaseCalendarExport(
  context: GroupCommandContext,
  input: ReminderTarget,
): Promise<void> {
  const { calendarExport } = await readTargetWithExport(context, input);
  if (calendarExport) {
    removeExporter(context, calendarExport, context.userId);
  }
}
