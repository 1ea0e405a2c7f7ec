import { MINUTE_MS } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import {
  dropCommandReplies,
  listSentCommands,
  rejectNextCommand,
} from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildContributionCommand } from '../../../../tests/support/writeContents';
import { enqueueEnrollmentCommand } from '../../../redux/outbox/enqueueEnrollmentCommand';
import { startCommand } from '../../../redux/outbox/startCommand';
import { REQUEST_TIMEOUT_MS } from '../../../services/common/withTimeout';
import { OutboxResults } from './OutboxResults';

const TASK = { id: 'task-1', groupId: 'group-1', title: 'Dishes' };
const ASK_LABEL = 'Ask the admins to mark it done';

let services;
let store;

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(async () => {
  ({ services, store } = await renderScreen(OutboxResults, { services: createGroupServices() }));
});

describe('a contribution whose reply was lost', () => {
  const FAILURE_TEXT = "Your contribution of 4 stars to “Theme park” didn't go through";

  beforeEach(async () => {
    rejectNextCommand(services, 'UNREACHABLE');
    await act(() => store.dispatch(startCommand(buildContributionCommand(4))));
  });

  it('shows its success with the amount', async () => {
    await advanceTime(1000);

    expect(screen.getByText(/of 4 stars to “Theme park” went through/)).toBeOnTheScreen();
  });

  it('shows its failure until it is dismissed', async () => {
    rejectNextCommand(services, 'REWARD_FUNDED');
    await advanceTime(3_600_000);
    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();

    await pressControl('Dismiss');

    expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  });
});

describe('when the last spot has gone', () => {
  async function failCommand(name) {
    rejectNextCommand(services, 'TASK_FULL');
    await act(() => store.dispatch(enqueueEnrollmentCommand(name, TASK)));
    await advanceTime(0);
  }

  it('asks the admins to credit finished work', async () => {
    await failCommand('completeTask');

    await pressControl(ASK_LABEL);

    expect(listSentCommands(services).at(-1)).toEqual([
      'requestTaskCredit',
      { groupId: 'group-1', taskId: 'task-1' },
    ]);
  });

  describe('and the reply to the credit request is lost', () => {
    beforeEach(async () => {
      await failCommand('completeTask');
      dropCommandReplies(services);
      await pressControl(ASK_LABEL);
      await advanceTime(REQUEST_TIMEOUT_MS);
    });

    it('keeps the button busy', () => {
      expect(getButton(ASK_LABEL)).toBeBusy();
    });

    it('removes the button when a later reply confirms the request', async () => {
      services.commands.runCommand.mockResolvedValue({});

      await advanceTime(MINUTE_MS);

      expect(screen.queryByText(ASK_LABEL)).toBeNull();
    });
  });

  it('only explains an enrollment that was not finished', async () => {
    await failCommand('enrollInTask');

    expect(screen.getByText('All spots are taken.')).toBeOnTheScreen();
    expect(screen.queryByText(ASK_LABEL)).toBeNull();
  });
});
