import { screen } from '@testing-library/react-native';
import { buildApproval } from '../../../../tests/support/buildEnrollment';
import { buildTask } from '../../../../tests/support/buildTask';
import { listSentCommands } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { CreditRequestScreen } from './CreditRequestScreen';

const PARAMS = { groupId: 'group-1', taskId: 'task-1', userId: 'user-2' };

async function renderRequest(taskFields, params = PARAMS) {
  const services = createGroupServices({ role: 'creator' });
  services.database.setDocument(
    'tasks',
    buildTask({ id: 'task-1', groupId: 'group-1', ...taskFields }),
  );
  await renderScreen(CreditRequestScreen, { services, params });
  return services;
}

it('marks the work on a closed task done', async () => {
  const services = await renderRequest({ status: 'closed' });

  await pressControl('Mark done');

  expect(listSentCommands(services)).toEqual([['recordCompletion', PARAMS]]);
});

it('undoes Mark done in one tap', async () => {
  const approval = buildApproval({ userId: 'user-2', submissionNumber: 1 });
  const services = await renderRequest({ approvals: [approval] });

  await pressControl('Undo');

  expect(listSentCommands(services)).toEqual([
    ['revokeApproval', { ...PARAMS, submissionNumber: 1 }],
  ]);
});

it('addresses an admin whose own work it is', async () => {
  await renderRequest({ status: 'closed' }, { ...PARAMS, userId: 'user-1' });

  expect(screen.getByText('You finished this')).toBeOnTheScreen();
});

it('suggests giving stars when the task is full', async () => {
  await renderRequest({ maxEnrollees: 1, submittedUserIds: ['user-3'] });

  expect(screen.getByText('All spots are taken. You can give stars instead.')).toBeOnTheScreen();
});
