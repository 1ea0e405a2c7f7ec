import { act } from '@testing-library/react-native';
import { buildStatistics } from '../../tests/support/buildStatistics';
import { listSentCommands } from '../../tests/support/commandStubs';
import { fillField, pressControl } from '../../tests/support/interactions';
import { renderApp } from '../../tests/support/renderApp';
import { createAgendaServices, receiveResult } from '../../tests/support/renderToday';
import { TEST_USER } from '../../tests/support/testServices';
import { buildGroupStatisticsQuery } from '../queries/statisticsQueries';
import { rootNavigationRef } from '../routes/navigationRef';

/** Taps within a group count from its Tasks tab. */
async function openTasksTab() {
  const services = createAgendaServices({ role: 'creator' });
  services.auth.setUser(TEST_USER);
  await renderApp(services);
  await act(async () => rootNavigationRef.navigate('GroupHome', { groupId: 'group-1' }));
  return services;
}

it('gives bonus stars in five taps, one of which focuses the note', async () => {
  const services = await openTasksTab();

  await pressControl('Members');
  await pressControl(/^Leo, /);
  await pressControl('Give or take stars');
  await fillField('What is it for?', 'Helped Grandma');
  await pressControl('Give 5 stars');

  expect(listSentCommands(services)).toMatchObject([['adjustBalance', { delta: 5 }]]);
});

it('shows in two taps who missed which task this week', async () => {
  const services = await openTasksTab();
  await receiveResult(services, buildGroupStatisticsQuery('group-1', '2027-01'), [
    buildStatistics({ '2027-01-05': { dueCount: 1, missedCount: 1 } }, { userId: 'user-2' }),
  ]);

  await pressControl('Insights');
  await pressControl(/^Leo, .*1\smissed/);

  expect(rootNavigationRef.getCurrentRoute().name).toBe('TaskResults');
});

it('pauses every series for a week in three taps', async () => {
  const services = await openTasksTab();

  await pressControl('Members');
  await pressControl(/Everyone away/);
  await pressControl('Save 7 days away');

  expect(listSentCommands(services)).toMatchObject([['setAbsence', { userId: null }]]);
});
