import { getDeviceTimeZone } from '../../format/timeZones';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { queryResultReceived } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppStartListening } from '../store';

/**
 * Gives a group without a time zone the zone of an admin's device. It bypasses the outbox: a stored
 * command could later replace a zone that an admin has chosen since.
 */
export function registerTimeZoneListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: queryResultReceived,
    async effect({ payload: result }, { getState, extra: { services } }) {
      if (result.query.collection !== 'groups') {
        return;
      }
      const [group] = selectQueryDocuments<'groups'>(getState(), result.id) ?? [];
      if (
        group?.adminIds.includes(selectUserId(getState())) &&
        !group.isTimeZoneSet &&
        !group.isDeleting
      ) {
        await reportFailures(services.errorReporter, 'setGroupTimeZone', [
          services.commands.runCommand('editGroup', {
            groupId: group.id,
            timeZone: getDeviceTimeZone(),
          }),
        ]);
      }
    },
  });
}
