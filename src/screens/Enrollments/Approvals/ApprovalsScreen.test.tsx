import { DomainError } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildEnrollmentEvent,
  buildSubmittedEnrollment,
} from '../../../../tests/support/buildEnrollment';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { TAP_GUARD_DURATION_MS } from '../../../components/ui/TapGuard/TapGuard';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { ApprovalsScreen } from './ApprovalsScreen';

const buildMemberSubmission = overrides =>
  buildSubmittedEnrollment({ userId: 'user-2', ...overrides });

let services;

const listCommandInputs = () => services.commands.runCommand.mock.calls.map(([, input]) => input);
const getReasonField = () => screen.getByLabelText('Reason');

function setSubmissions(enrollments) {
  services.database.setQueryResult(buildPendingSubmissionsQuery('group-1'), enrollments);
}

function renderApprovals(enrollments = [buildMemberSubmission()], role = 'creator', params = {}) {
  services = createGroupServices({ role });
  setSubmissions(enrollments);
  return renderScreen(ApprovalsScreen, { services, params: { groupId: 'group-1', ...params } });
}

async function typeReason(reason) {
  await pressControl('Reject');
  fireEvent.changeText(getReasonField(), reason);
}

beforeEach(() => jest.useFakeTimers());

describe('the list', () => {
  it('says when nothing is waiting', async () => {
    await renderApprovals([]);

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('is hidden from an ordinary member', async () => {
    await renderApprovals([buildMemberSubmission()], 'member');

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });

  it('starts with the submission that Review was pressed for, ahead of an older one', async () => {
    const older = buildMemberSubmission({ submittedAt: 1, submission: { stars: 5 } });
    const newer = buildMemberSubmission({
      taskId: 'task-2',
      submittedAt: 2,
      submission: { stars: 40 },
    });

    await renderApprovals([older, newer], 'creator', { enrollmentId: newer.id });

    expect(screen.getAllByRole('button', { name: /^Approve/ })[0]).toHaveTextContent(
      'Approve · 40 stars',
    );
  });

  it('marks a late submission', async () => {
    await renderApprovals([buildMemberSubmission({ submission: { isLate: true } })]);

    expect(screen.getByText('Late')).toBeOnTheScreen();
  });

  it.each([
    ['Subtask done, on time', true],
    ['Subtask done', false],
  ])('says "%s" when hasDeadline is %s', async (expectedText, hasDeadline) => {
    const subtasks = [{ id: 'subtask-1', title: 'Mop' }];
    await renderApprovals([buildMemberSubmission({ submission: { subtasks, hasDeadline } })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the earlier rejection of a second try', async () => {
    const history = [buildEnrollmentEvent('rejected', { reason: 'blurry' })];
    await renderApprovals([buildMemberSubmission({ history })]);

    expect(screen.getByText('Leo · just now · second try')).toBeOnTheScreen();
    expect(screen.getByText('Sent back before: “blurry”')).toBeOnTheScreen();
  });

  it('names a tasker who has left "Former member"', async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-9' })]);

    expect(screen.getByText('Former member · just now')).toBeOnTheScreen();
  });
});

describe('Approve', () => {
  const nextSubmission = buildMemberSubmission({ taskId: 'task-2', submissionNumber: 3 });

  it('ignores a tap on a card that has just moved into position', async () => {
    await renderApprovals();
    await pressControl(/^Approve/);
    act(() => setSubmissions([nextSubmission]));

    expect(screen.getByTestId('tap-guard')).toBeOnTheScreen();
  });

  it('approves the next card, with its submissionNumber, once the tap guard has ended', async () => {
    await renderApprovals();
    await pressControl(/^Approve/);
    act(() => setSubmissions([nextSubmission]));
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));

    await pressControl(/^Approve/);

    expect(listCommandInputs()[1]).toEqual({
      groupId: 'group-1',
      taskId: 'task-2',
      userId: 'user-2',
      submissionNumber: 3,
    });
  });

  it('reports an error that arrives after the card has left the list', async () => {
    await renderApprovals();
    let rejectCommand;
    services.commands.runCommand.mockReturnValue(
      new Promise((_, reject) => (rejectCommand = reject)),
    );
    await pressControl(/^Approve/);
    act(() => setSubmissions([]));

    await act(async () => rejectCommand(new DomainError('STALE_SUBMISSION', 'decided')));

    expect(screen.getByTestId('toast')).toHaveTextContent(/already decided/);
  });

  it('is disabled offline', async () => {
    await renderApprovals();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: /^Approve/ })).toBeDisabled();
  });

  it("is disabled for an admin's own work, with the reason", async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-1' })], 'admin');

    expect(screen.getByRole('button', { name: /^Approve/ })).toBeDisabled();
    expect(screen.getByText('Another admin reviews your own work.')).toBeOnTheScreen();
  });

  it("is enabled for the only admin's own work", async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-1' })], 'creator');

    expect(screen.getByRole('button', { name: /^Approve/ })).toBeEnabled();
  });
});

describe('Reject', () => {
  beforeEach(() => renderApprovals());

  it('requires a reason', async () => {
    await typeReason('   ');

    await pressControl('Reject');

    expect(screen.getByText('Say what needs another try.')).toBeOnTheScreen();
    expect(listCommandInputs()).toEqual([]);
  });

  it('adds a quick reason to the typed text', async () => {
    await typeReason('Under the table');

    await pressControl('Missed a spot', 'checkbox');

    expect(getReasonField()).toHaveDisplayValue('Under the table\nMissed a spot');
  });

  it('sends the reason with the submissionNumber on screen', async () => {
    await typeReason('blurry');

    await pressControl('Reject');

    expect(listCommandInputs()).toMatchObject([{ submissionNumber: 1, reason: 'blurry' }]);
  });

  it.each([
    ['decided by another admin', []],
    ['replaced by a newer one', [buildMemberSubmission({ submissionNumber: 2 })]],
  ])('is disabled once the submission is %s', async (_change, enrollments) => {
    await typeReason('blurry');

    act(() => setSubmissions(enrollments));

    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/changed or was already decided/);
  });

  it('shows no conflict when its own rejection reaches the list before the reply', async () => {
    services.commands.runCommand.mockReturnValue(new Promise(() => {}));
    await typeReason('blurry');
    await pressControl('Reject');

    act(() => setSubmissions([]));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the reason after a failure', async () => {
    services.commands.runCommand.mockRejectedValue(new DomainError('UNREACHABLE', 'no route'));
    await typeReason('blurry');

    await pressControl('Reject');

    expect(screen.getByText(/We can't reach Tallystar/)).toBeOnTheScreen();
    expect(getReasonField()).toHaveDisplayValue('blurry');
  });

  it('asks before discarding a typed reason', async () => {
    await typeReason('blurry');

    await pressControl('Close');

    expect(screen.getByText('Discard this reason?')).toBeOnTheScreen();
  });
});
