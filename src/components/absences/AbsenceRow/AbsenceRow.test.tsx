import { act, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { fillField, getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { AbsenceRow } from './AbsenceRow';

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00Z') });

function renderRow({ role = 'admin', member = null, ...groupFields } = {}) {
  const services = createGroupServices({ role });
  const group = buildGroup(groupFields);
  services.database.setDocument('groups', group);
  return renderScreen(() => <AbsenceRow group={group} member={member} />, { services });
}

it("saves a week from tomorrow in the group's zone", async () => {
  const { services } = await renderRow({ timeZone: 'America/New_York' });
  await pressControl(/Everyone away/);

  await pressControl('Save 7 days away');

  expect(listSentCommands(services)).toEqual([
    [
      'setAbsence',
      {
        groupId: 'group-1',
        userId: null,
        startAt: Date.parse('2027-01-09T00:00-05:00'),
        endAt: Date.parse('2027-01-16T00:00-05:00'),
      },
    ],
  ]);
});

it('keeps the length when the first day moves past the last', async () => {
  await renderRow();
  await pressControl(/Everyone away/);

  await fillField('First day', '2027-03-01T12:00');

  expect(getButton('Save 7 days away')).toBeOnTheScreen();
});

it('names the limit for a range of more than a year', async () => {
  await renderRow();
  await pressControl(/Everyone away/);
  await pressControl(/^To /, 'radio');

  await fillField('Last day', '2029-01-01T12:00');

  expect(screen.getByText('Choose up to 366 days.')).toBeOnTheScreen();
});

describe('Remove dates', () => {
  let services;

  beforeEach(async () => {
    const absences = [{ userId: 'user-1', firstDay: '2027-01-05', lastDay: '2027-01-10' }];
    ({ services } = await renderRow({ role: 'member', member: buildMembership(), absences }));
    await pressControl(/Away/);
  });

  it('clears a planned absence', async () => {
    await pressControl('Remove dates');

    expect(listSentCommands(services)).toEqual([
      ['setAbsence', { groupId: 'group-1', userId: 'user-1', startAt: null, endAt: null }],
    ]);
  });

  it('shows its progress on its own button', async () => {
    services.commands.runCommand.mockReturnValue(new Promise(() => {}));

    await pressControl('Remove dates');

    expect(getButton('Remove dates')).toBeBusy();
    expect(getButton('Save 6 days away')).not.toBeBusy();
  });

  it('is disabled offline', async () => {
    await act(async () => services.connectivity.setOnline(false));

    expect(getButton('Remove dates')).toBeDisabled();
  });
});

it("is read-only for an ordinary member on another member's page", async () => {
  await renderRow({ role: 'member', member: buildMembership({ userId: 'user-2' }) });

  expect(screen.getByText('No dates')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
