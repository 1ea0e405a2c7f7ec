import { screen } from '@testing-library/react-native';
import { buildSeries } from '../../../../tests/support/buildSeries';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildActiveSeriesQuery } from '../../../queries/seriesQueries';
import { SeriesListScreen } from './SeriesListScreen';

const SERIES_INPUT = { groupId: 'group-1', seriesId: 'series-1' };

async function renderSeries(fields = {}) {
  const services = createGroupServices({ role: 'admin' });
  const series = buildSeries({ id: 'series-1', groupId: 'group-1', title: 'Bins', ...fields });
  services.database.setQueryResult(buildActiveSeriesQuery('group-1'), [series]);
  await renderScreen(SeriesListScreen, { services, params: { groupId: 'group-1' } });
  return services;
}

it.each([
  ['20 · every day · anyone', {}],
  [
    '20 · every day · Leo and Maya, in turns',
    { assignment: { mode: 'rotation', userIds: ['user-2', 'user-1'] } },
  ],
  ['20 · Paused until there is room · anyone', { status: 'paused', pauseReason: 'planLimit' }],
])('says "%s"', async (expectedText, fields) => {
  await renderSeries(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['resumeSeries', 'Resume repeating', 'Resume'],
  ['endSeries', 'Stop repeating', 'Stop repeating'],
])('runs %s after a confirmation', async (expectedCommand, menuLabel, confirmLabel) => {
  const services = await renderSeries({ status: 'paused', pauseReason: 'admin' });
  await pressControl('Options for Bins');
  await pressControl(menuLabel);

  await pressControl(confirmLabel);

  expect(listSentCommands(services)).toEqual([[expectedCommand, SERIES_INPUT]]);
});

describe('pausing', () => {
  let services;

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00') });
    services = await renderSeries();
    await pressControl('Options for Bins');
    await pressControl('Pause repeating');
  });

  it('is indefinite by default', async () => {
    await pressControl('Pause');

    expect(listSentCommands(services)).toEqual([
      ['pauseSeries', { ...SERIES_INPUT, resumeAt: null }],
    ]);
  });

  it('lasts to the end of the chosen day', async () => {
    await pressControl('Last day off, Not set');
    await pressControl('In 1 week', 'radio');
    await pressControl('Done');

    await pressControl('Pause');

    expect(listSentCommands(services)).toEqual([
      ['pauseSeries', { ...SERIES_INPUT, resumeAt: Date.parse('2027-01-16T00:00') }],
    ]);
  });
});
