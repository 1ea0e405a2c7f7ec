import { DomainError } from '@tallystar/domain';
import { act, screen, within } from '@testing-library/react-native';
import { buildDueTask } from '../../../../tests/support/buildAgendaSource';
import { buildTask } from '../../../../tests/support/buildTask';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import {
  enterPin,
  getRouteName,
  openSwitcher,
  renderSharedDevice,
} from '../../../../tests/support/renderSharedDevice';
import { createAgendaServices } from '../../../../tests/support/renderToday';
import { CHILD_USER, SIBLING_USER } from '../../../../tests/support/sharedDevice';
import { TEST_USER } from '../../../../tests/support/testServices';
import { buildMessageWrite } from '../../../../tests/support/writeContents';
import { findDevice } from '../../../redux/device/sharedSessionManager';
import { enqueueEntry } from '../../../redux/outbox/enqueueEntry';
import { rootNavigationRef } from '../../../routes/navigationRef';
import { BoardColumn } from './BoardColumn';

let services;

const getActiveUser = () => findDevice(services).activeSession.user;
const pressBack = () => act(async () => rootNavigationRef.goBack());

describe('the board that a parent has opened', () => {
  beforeEach(async () => {
    services = await renderSharedDevice({ lastUser: TEST_USER });
    await enterPin();
    await openSwitcher();
    await pressControl('Family board');
  });

  it('has a column for each account without a PIN', () => {
    const testIds = screen.getAllByTestId(/^board-column/).map(({ props }) => props.testID);

    expect(testIds).toEqual(['board-column-child-1', 'board-column-child-2']);
  });

  it("leads Back to a child's Today", async () => {
    await pressBack();

    expect([getActiveUser(), getRouteName()]).toEqual([CHILD_USER, 'Today']);
  });

  it('warns of stale rows after 10 s without a result from the server', async () => {
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText("Can't connect · May be out of date")).toBeOnTheScreen();
  });

  describe('with a failed outbox entry of the second child', () => {
    beforeEach(async () => {
      const { session } = findDevice(services).accounts[2];
      session.services.database.createMessage.mockRejectedValue(
        new DomainError('FORBIDDEN', 'stubbed failure'),
      );
      await act(() => session.store.dispatch(enqueueEntry(buildMessageWrite('Hello'))));
    });

    it('reports it in their column', () => {
      const column = within(screen.getByTestId('board-column-child-2'));

      expect(column.getByText(/didn't go through/)).toBeOnTheScreen();
    });

    it('opens the outbox as that child', async () => {
      await pressControl('See why');

      expect([getActiveUser(), getRouteName()]).toEqual([SIBLING_USER, 'Outbox']);
    });

    it('leads Back from the outbox to the board', async () => {
      await pressControl('See why');

      await pressBack();

      expect(getRouteName()).toBe('FamilyBoard');
    });
  });
});

describe('a column whose due task is submitted', () => {
  const dueTask = buildDueTask('Bed', { enrolledUserIds: [], submittedUserIds: ['user-1'] });
  const renderColumn = tasks =>
    renderScreen(BoardColumn, { services: createAgendaServices({ tasks }) });

  it('says "All done!"', async () => {
    await renderColumn([dueTask]);

    expect(screen.getByText('All done!')).toBeOnTheScreen();
  });

  it('omits "All done!" while it lists an unfinished undated task', async () => {
    await renderColumn([
      dueTask,
      buildTask({ groupId: 'group-1', deadline: null, enrolledUserIds: ['user-1'] }),
    ]);

    expect(screen.queryByText('All done!')).toBeNull();
  });
});
