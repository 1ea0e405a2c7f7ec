import { act, screen } from '@testing-library/react-native';
import { createGroupServices } from '../../../tests/support/createGroupServices';
import { renderApp } from '../../../tests/support/renderApp';
import { TEST_USER } from '../../../tests/support/testServices';
import { buildMyMembershipsQuery } from '../../queries/groupQueries';
import { rootNavigationRef } from '../../routes/navigationRef';

beforeEach(async () => {
  const services = createGroupServices();
  services.auth.setUser(TEST_USER);
  await renderApp(services);
  await act(async () => rootNavigationRef.navigate('GroupSettings', { groupId: 'group-1' }));

  await act(async () =>
    services.database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), []),
  );
});

it('closes the screens of a lost group', () => {
  expect(rootNavigationRef.getCurrentRoute().name).toBe('Groups');
});

it('names the lost group', () => {
  expect(screen.getByText("You're no longer in Home")).toBeOnTheScreen();
});
