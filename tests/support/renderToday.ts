import { act, screen } from '@testing-library/react-native';
import { buildMyEnrollmentsQuery } from '../../src/queries/enrollmentQueries';
import { buildMyMembershipsQuery } from '../../src/queries/groupQueries';
import { buildActiveSeriesQuery } from '../../src/queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../src/queries/taskQueries';
import { buildExpiringRewardsQuery } from '../../src/queries/todayQueries';
import { CACHE_SAVE_DELAY_MS } from '../../src/redux/queryCache/queryCacheListeners';
import { TodayScreen } from '../../src/screens/Today/Today/TodayScreen';
import { AGENDA_TIME } from './buildAgendaSource';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';
import { createTestServices } from './testServices';

/** Sets the clock to `AGENDA_TIME`, and gives `group-1` these documents. */
export function createAgendaServices({
  tasks = [],
  enrollments = [],
  seriesList = [],
  rewards = [],
  ...groupOptions
} = {}) {
  jest.setSystemTime(AGENDA_TIME);
  const services = createGroupServices(groupOptions);
  const { setQueryResult } = services.database;
  setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), tasks);
  setQueryResult(buildMyEnrollmentsQuery('group-1', 'user-1'), enrollments);
  setQueryResult(buildActiveSeriesQuery('group-1'), seriesList);
  setQueryResult(buildExpiringRewardsQuery('group-1'), rewards);
  return services;
}

export function renderToday(options) {
  return renderScreen(TodayScreen, { services: createAgendaServices(options) });
}

export function receiveResult({ database }, query, documents) {
  return act(async () => database.setQueryResult(query, documents));
}

export function receiveMemberships(services, memberships) {
  return receiveResult(services, buildMyMembershipsQuery('user-1'), memberships);
}

/** Closes `session`, and renders `component` from its storage, without a connection. */
export async function restartOffline(session, component = TodayScreen) {
  await act(() => jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS));
  screen.unmount();
  session.close();
  const services = createTestServices({ storage: session.services.storage });
  services.connectivity.setOnline(false);
  return renderScreen(component, { services });
}
