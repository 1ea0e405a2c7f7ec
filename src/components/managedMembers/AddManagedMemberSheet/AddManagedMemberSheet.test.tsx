import { act, screen } from '@testing-library/react-native';
import { buildGroup } from '../../../../tests/support/buildGroup';
import { dropCommandReplies, listSentCommands } from '../../../../tests/support/commandStubs';
import {
  createFamilyServices,
  setManagedMember,
} from '../../../../tests/support/createFamilyServices';
import { fillField, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { AddManagedMemberSheet } from './AddManagedMemberSheet';

let services;

function OpenSheet() {
  return <AddManagedMemberSheet groupId="group-1" isVisible onClose={jest.fn()} />;
}

async function addChild(name) {
  await fillField('Name', name);
  await pressControl(/I'm the parent/, 'checkbox');
  await pressControl('Add child');
}

beforeEach(async () => {
  services = createFamilyServices({ avatarEmoji: '🦊' });
  services.commands.runCommand.mockResolvedValue({ userId: 'user-3' });
  await renderScreen(OpenSheet, { services });
});

it('adds the child with an avatar that no member has', async () => {
  await addChild(' Noor ');

  expect(listSentCommands(services)).toEqual([
    ['addManagedMember', { groupId: 'group-1', displayName: 'Noor', avatarEmoji: '🦄' }],
  ]);
});

it("requires the parent's confirmation", async () => {
  await fillField('Name', 'Noor');

  await pressControl('Add child');

  expect(screen.getByText('Tick this to add the child.')).toBeOnTheScreen();
  expect(listSentCommands(services)).toEqual([]);
});

it('clears the name for the next child', async () => {
  await addChild('Noor');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('keeps the avatar when the listener precedes the reply', async () => {
  dropCommandReplies(services);
  await addChild('Noor');

  await act(async () => setManagedMember(services, { avatarEmoji: '🦄' }));

  expect(screen.getByRole('radio', { name: '🦄' })).toBeChecked();
});

it('adds a second child after a late reply, and does not rename the first', async () => {
  dropCommandReplies(services);
  await addChild('Noor');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  services.commands.runCommand.mockResolvedValue({ userId: 'user-3' });
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await fillField('Name', 'Theo');
  await pressControl('Add child');

  expect(listSentCommands(services).at(-1)).toMatchObject([
    'addManagedMember',
    { displayName: 'Theo' },
  ]);
});

it('explains a full group in place of the form', async () => {
  const memberIds = ['user-1', 'user-2', 'user-3', 'user-4', 'user-5'];

  await act(async () => services.database.setDocument('groups', buildGroup({ memberIds })));

  expect(screen.getByText('Group is full')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
