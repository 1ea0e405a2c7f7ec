import { screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildMyMembershipsQuery } from '../../../queries/groupQueries';
import { Avatar } from '../../ui/Avatar/Avatar';
import { UserAvatar } from './UserAvatar';

it("has the user's color in their oldest group", async () => {
  const services = createGroupServices();
  services.database.setQueryResult(buildMyMembershipsQuery('user-1'), [
    buildMembership({ groupId: 'group-1', joinedAt: 2000, colorIndex: 5 }),
    buildMembership({ groupId: 'group-2', joinedAt: 1000, colorIndex: 3 }),
  ]);

  await renderScreen(() => <UserAvatar size="large" />, { services });

  expect(screen.UNSAFE_getByType(Avatar).props.colorIndex).toBe(3);
});
