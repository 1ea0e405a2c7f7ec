import { screen } from '@testing-library/react-native';
import { createFamilyServices, MANAGED_USER } from '../../../tests/support/createFamilyServices';
import { renderScreen } from '../../../tests/support/renderScreen';
import { TEST_USER } from '../../../tests/support/testServices';
import { PlanLimitNotice } from '../../components/plans/PlanLimitNotice/PlanLimitNotice';
import { LockedRewardsCard } from '../../components/rewards/LockedRewardsCard/LockedRewardsCard';
import { buildCurrentRewardsQuery } from '../../queries/rewardQueries';
import { ProfileScreen } from '../Accounts/Profile/ProfileScreen';
import { GroupsScreen } from '../Groups/Groups/GroupsScreen';
import { MembersScreen } from '../Groups/Members/MembersScreen';
import { RewardsScreen } from '../Rewards/Rewards/RewardsScreen';
import { InsightsScreen } from '../Statistics/Insights/InsightsScreen';

const SCREENS = {
  Profile: ProfileScreen,
  Groups: GroupsScreen,
  Members: MembersScreen,
  Insights: InsightsScreen,
  Rewards: () => <RewardsScreen groupId="group-1" />,
  LockedRewardsCard: () => <LockedRewardsCard groupId="group-1" hasLapsed />,
  PlanLimitNotice: () => (
    <PlanLimitNotice groupId="group-1" error={{ code: 'CALENDAR_EXPORT_LIMIT' }} />
  ),
};

/** The number of texts and accessibility labels that match `pattern`. */
async function countMatches(screenName, user, pattern) {
  const services = createFamilyServices();
  services.database.setQueryResult(buildCurrentRewardsQuery('group-1'), []);
  await renderScreen(SCREENS[screenName], { services, user, params: { groupId: 'group-1' } });
  return screen.queryAllByText(pattern).length + screen.queryAllByLabelText(pattern).length;
}

it.each([
  ['Profile', /Plan|Subscription|password|Delete account|Edit name|Support|Terms|Privacy/],
  ['Groups', /Create group|Join by code/],
  ['Members', /Leave group|Group settings|Add a child/],
  ['Insights', /Export/],
  ['Rewards', /Premium|Group rewards/],
  ['LockedRewardsCard', /Premium/],
  ['PlanLimitNotice', /Premium|Free/],
])('shows an adult and not a managed member in %s: %s', async (screenName, pattern) => {
  expect(await countMatches(screenName, TEST_USER, pattern)).toBeGreaterThan(0);
  screen.unmount();

  expect(await countMatches(screenName, MANAGED_USER, pattern)).toBe(0);
});
