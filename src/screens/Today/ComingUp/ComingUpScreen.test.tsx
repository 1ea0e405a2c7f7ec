import { screen } from '@testing-library/react-native';
import {
  buildDueTask,
  buildRotationSeries,
  getJanuaryTime,
} from '../../../../tests/support/buildAgendaSource';
import { buildReward } from '../../../../tests/support/buildReward';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  createAgendaServices,
  renderToday,
  restartOffline,
} from '../../../../tests/support/renderToday';
import { ComingUpScreen } from './ComingUpScreen';

const DOCUMENTS = {
  tasks: [buildDueTask('Bed')],
  seriesList: [buildRotationSeries({ 9: 'user-2', 10: 'user-1' })],
  rewards: [
    buildReward({ id: 'zoo', groupId: 'group-1', title: 'Zoo', expiresAt: getJanuaryTime(17) }),
  ],
};

function renderComingUp(documents = DOCUMENTS) {
  return renderScreen(ComingUpScreen, { services: createAgendaServices(documents) });
}

function listDayHeadings() {
  const [, ...dayHeadings] = screen.getAllByRole('heading');
  return dayHeadings.map(heading => heading.props.children);
}

it("lists only the user's own days by default", async () => {
  await renderComingUp();

  expect(listDayHeadings()).toEqual(['Today', 'Sunday', 'Sunday, January 17']);
});

it('opens with the scope in its route', async () => {
  const services = createAgendaServices(DOCUMENTS);

  await renderScreen(ComingUpScreen, { services, params: { scope: 'everyone' } });

  expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

it("names another member's future turn under Everyone", async () => {
  await renderComingUp();

  await pressControl('Everyone', 'radio');

  expect(getButton(/^Bins, .*Leo's turn$/)).toBeOnTheScreen();
});

it('starts the list at the selected day', async () => {
  await renderComingUp();

  await pressControl('Sunday, January 10', 'radio');

  expect(listDayHeadings()).toEqual(['Sunday', 'Sunday, January 17']);
});

it('says that the selected day is empty', async () => {
  await renderComingUp();

  await pressControl('Saturday, January 9', 'radio');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

it('opens an expiring reward', async () => {
  const { navigationActions } = await renderComingUp();

  await pressControl(/^Zoo/);

  expect(navigationActions).toMatchObject([
    { payload: { name: 'RewardDetail', params: { groupId: 'group-1', rewardId: 'zoo' } } },
  ]);
});

it("offers everyone's list when the user's own is empty", async () => {
  await renderComingUp({});

  await pressControl("See everyone's");

  expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
});

it('is complete offline after only Today was opened online', async () => {
  await restartOffline(await renderToday(DOCUMENTS), ComingUpScreen);

  expect(listDayHeadings()).toEqual(['Today', 'Sunday', 'Sunday, January 17']);
});
