import { buildGroup } from '../../../tests/support/buildGroup';
import { listSentCommands } from '../../../tests/support/commandStubs';
import { createTestServices } from '../../../tests/support/testServices';
import { openTestSession } from '../../../tests/support/testSession';
import { subscribeToQuery } from '../queryCache/querySubscriptions';

async function loadGroup(fields) {
  const services = createTestServices();
  const { store } = await openTestSession(services);
  store.dispatch(
    subscribeToQuery({ collection: 'groups', groupId: 'group-1', documentId: 'group-1' }),
  );
  services.database.setDocument('groups', buildGroup(fields));
  return services;
}

it("sends an admin's device zone for a group that has none", async () => {
  const services = await loadGroup({ timeZone: 'UTC', isTimeZoneSet: false });

  expect(listSentCommands(services)).toEqual([
    ['editGroup', { groupId: 'group-1', timeZone: 'Europe/Berlin' }],
  ]);
});

it('keeps a zone that is set', async () => {
  const services = await loadGroup({ timeZone: 'UTC', isTimeZoneSet: true });

  expect(listSentCommands(services)).toEqual([]);
});

it('sends nothing for an ordinary member', async () => {
  const services = await loadGroup({ isTimeZoneSet: false, adminIds: ['user-2'] });

  expect(listSentCommands(services)).toEqual([]);
});
