import { act, screen } from '@testing-library/react-native';
import { buildMembership } from '../../../../tests/support/buildMembership';
import { fillField, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderTaskEditor } from '../../../../tests/support/renderTaskEditor';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';

let getSavedInput;
let services;

beforeEach(async () => {
  ({ getSavedInput, services } = await renderTaskEditor());
  await fillField('Title', 'Bins');
});

it('lists members before admins', () => {
  const names = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

  expect(names).toEqual(['Leo', 'Maya']);
});

it('orders a rotation by selection', async () => {
  await pressText('Take turns');
  await pressControl('Leo', 'checkbox');
  await pressControl('Maya', 'checkbox');
  await pressText('Save task');

  expect(getSavedInput().assignment).toEqual({ mode: 'rotation', userIds: ['user-2', 'user-1'] });
});

it('appends all other members of a large group to the selection', async () => {
  const members = [...'ABCDEFG'].map(id => buildMembership({ userId: id, displayName: id }));
  await act(async () =>
    services.database.setQueryResult(buildActiveMembersQuery('group-1'), members),
  );
  await pressControl('C', 'checkbox');

  await pressControl('Choose everyone');
  await pressText('Save task');

  expect(getSavedInput().assignment.userIds).toEqual([...'CABDEFG']);
});

it('makes a rotation weekly when the task does not repeat yet', async () => {
  await pressText('Take turns');

  expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
});

it('leaves the rotation mode when the task stops repeating', async () => {
  await pressText('Take turns');

  await pressText('Once');

  expect(screen.getByRole('radio', { name: 'Each of them' })).toBeChecked();
});

it('hides the capacity for an assigned task', async () => {
  await pressControl('Leo', 'checkbox');

  expect(screen.queryByLabelText('Spots')).toBeNull();
});

it('ignores an invalid capacity once it is hidden', async () => {
  await fillField('Spots', '99');

  await pressControl('Leo', 'checkbox');
  await pressText('Save task');

  expect(getSavedInput().maxEnrollees).toBe(1);
});

it('requires at least one assignee', async () => {
  await pressText('Each of them');
  await pressText('Save task');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one person.');
});
