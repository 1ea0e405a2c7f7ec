import { DomainError, MINUTE_MS } from '@tallystar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildApprovedEnrollment,
  buildEnrollmentEvent,
  buildSubmittedEnrollment,
} from '../../../../tests/support/buildEnrollment';
import { buildMembership } from '../../../../tests/support/buildMembership';
import {
  dropCommandReplies,
  listSentCommands,
  rejectNextCommand,
} from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { getButton, pressControl, pressText } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { buildPendingSubmissionsQuery } from '../../../queries/enrollmentQueries';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';
import { REQUEST_TIMEOUT_MS } from '../../../services/common/withTimeout';
import { ApprovalsScreen } from './ApprovalsScreen';

const buildMemberSubmission = overrides =>
  buildSubmittedEnrollment({ userId: 'user-2', ...overrides });

const buildTitledSubmission = (taskTitle, overrides) =>
  buildMemberSubmission({
    taskId: taskTitle,
    submittedAt: 1,
    submission: { taskTitle, stars: 3 },
    ...overrides,
  });

const buildSubmissions = count =>
  Array.from({ length: count }, (_, index) =>
    buildTitledSubmission(`task-${index}`, { submittedAt: count - index }),
  );

const ROW_APPROVAL = /^Approve Clean the kitchen/;

let services;

const listCommandInputs = () => services.commands.runCommand.mock.calls.map(([, input]) => input);
const listRowSubjects = () =>
  screen
    .getAllByLabelText(/^Reject /)
    .map(({ props }) => props.accessibilityLabel.slice('Reject '.length));
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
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
  await pressControl(/^Reject .* for Leo/);
  fireEvent.changeText(getReasonField(), reason);
}

beforeEach(() => jest.useFakeTimers());

describe('the list', () => {
  it('says when nothing is waiting', async () => {
    await renderApprovals([]);

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('counts 50 submissions exactly', async () => {
    await renderApprovals(buildSubmissions(50));

    expect(screen.getByText('50 waiting')).toBeOnTheScreen();
  });

  it('counts a full page of 60 exactly once the next page is known to be empty', async () => {
    await renderApprovals(buildSubmissions(60));

    await pressText('Check for older ones');

    expect(screen.getByText('60 waiting')).toBeOnTheScreen();
  });

  it('is hidden from an ordinary member', async () => {
    await renderApprovals([buildMemberSubmission()], 'member');

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });

  it('starts with the submission that Review was pressed for, ahead of an older one', async () => {
    const older = buildMemberSubmission({ submittedAt: 1 });
    const newer = buildMemberSubmission({
      taskId: 'task-2',
      submittedAt: 2,
      submission: { taskTitle: 'Bins' },
    });

    await renderApprovals([older, newer], 'creator', { enrollmentId: newer.id });

    expect(listRowSubjects()[0]).toBe('Bins for Leo');
  });

  it('marks a late submission', async () => {
    await renderApprovals([buildMemberSubmission({ submission: { isLate: true } })]);

    expect(screen.getByText('20 · late')).toBeOnTheScreen();
  });

  it.each([
    ['20 · on time', true],
    ['20 · just now', false],
  ])('says "%s" when hasDeadline is %s', async (expectedText, hasDeadline) => {
    await renderApprovals([buildMemberSubmission({ submission: { hasDeadline } })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the earlier rejection of a second try', async () => {
    const history = [buildEnrollmentEvent('rejected', { reason: 'blurry' })];
    await renderApprovals([buildMemberSubmission({ history })]);

    expect(screen.getByText('20 · second try')).toBeOnTheScreen();
    expect(screen.getByText('Sent back before: “blurry”')).toBeOnTheScreen();
  });

  it("shows a former member's name", async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-9' })]);

    await act(async () =>
      services.database.setDocument(
        'memberships',
        buildMembership({ userId: 'user-9', displayName: 'Sam', status: 'former' }),
      ),
    );

    expect(screen.getByText('Sam (Former member)')).toBeOnTheScreen();
  });

  it('gives a section of one submission no button of its own', async () => {
    await renderApprovals();

    expect(screen.queryByLabelText('Approve 1 for Leo')).toBeNull();
  });

  it('groups by task', async () => {
    await renderApprovals([
      buildTitledSubmission('Bed'),
      buildTitledSubmission('Bins'),
      buildTitledSubmission('Bed', { userId: 'user-1' }),
    ]);

    await pressControl('By task', 'radio');

    expect(listRowSubjects()).toEqual(['Bed for Leo', 'Bed for Maya', 'Bins for Leo']);
  });

  it("adds a new submission at the end, not to its person's section", async () => {
    const enrollments = [
      buildTitledSubmission('Bed'),
      buildTitledSubmission('Bed', { userId: 'user-1' }),
    ];
    await renderApprovals(enrollments);

    await act(async () => setSubmissions([buildTitledSubmission('Bins'), ...enrollments]));

    expect(listRowSubjects()).toEqual(['Bed for Leo', 'Bed for Maya', 'Bins for Leo']);
  });
});

describe('a batch', () => {
  it("approves only a section's submissions", async () => {
    await renderApprovals([
      buildTitledSubmission('Bed'),
      buildTitledSubmission('Bins'),
      buildTitledSubmission('Bed', { userId: 'user-1' }),
    ]);
    services.commands.runCommand.mockResolvedValue({ errorCodes: [null, null] });

    await pressControl('Approve 2 for Leo');

    expect(listCommandInputs()[0].decisions).toEqual([
      { taskId: 'Bed', userId: 'user-2', submissionNumber: 1 },
      { taskId: 'Bins', userId: 'user-2', submissionNumber: 1 },
    ]);
  });

  it('omits a submission that arrives during the confirmation', async () => {
    const enrollments = [buildTitledSubmission('Bed'), buildTitledSubmission('Bins')];
    await renderApprovals(enrollments);
    services.commands.runCommand.mockResolvedValue({ errorCodes: [null, null] });
    await pressControl('Approve all 2 · 6 stars');
    await act(async () => setSubmissions([...enrollments, buildTitledSubmission('Cat')]));

    await pressControl('Approve');

    expect(listCommandInputs()[0].decisions).toMatchObject([{ taskId: 'Bed' }, { taskId: 'Bins' }]);
  });

  it('omits "all" from its label while a page is not loaded', async () => {
    await renderApprovals(buildSubmissions(65));

    expect(screen.getByText('Approve 60 · 180 stars')).toBeOnTheScreen();
  });

  it('splits 65 submissions of two pages into commands of 50 and 15', async () => {
    await renderApprovals(buildSubmissions(65));
    services.commands.runCommand.mockImplementation(async (_name, { decisions }) => ({
      errorCodes: decisions.map(() => null),
    }));
    await pressText('Check for older ones');
    await pressText('Approve all 65 · 195 stars');

    await pressText('Approve');

    expect(listCommandInputs().map(({ decisions }) => decisions.length)).toEqual([50, 15]);
  });

  it('reports a stale decision', async () => {
    await renderApprovals([buildTitledSubmission('Bed'), buildTitledSubmission('Bins')]);
    services.commands.runCommand.mockResolvedValue({ errorCodes: [null, 'STALE_SUBMISSION'] });

    await pressControl('Approve 2 for Leo');

    expect(screen.getByTestId('toast')).toHaveTextContent(/1 task wasn't approved/);
  });
});

describe('an approved row', () => {
  beforeEach(async () => {
    await renderApprovals();
    services.database.setDocument('enrollments', buildApprovedEnrollment({ userId: 'user-2' }));
    await act(async () => setSubmissions([]));
  });

  it('is undone in one tap', async () => {
    await pressControl('Undo Clean the kitchen for Leo');

    expect(listSentCommands(services)).toEqual([
      [
        'revokeApproval',
        { groupId: 'group-1', taskId: 'task-1', userId: 'user-2', submissionNumber: 1 },
      ],
    ]);
  });

  it('is approved under its new submissionNumber after an undo', async () => {
    await act(async () => setSubmissions([buildMemberSubmission({ submissionNumber: 2 })]));

    await pressControl(ROW_APPROVAL);

    expect(listCommandInputs()).toMatchObject([{ submissionNumber: 2 }]);
  });

  describe('whose undo fails with INSUFFICIENT_STARS', () => {
    beforeEach(async () => {
      rejectNextCommand(services, 'INSUFFICIENT_STARS', { deductedStars: 20, starBalance: 0 });
      await pressControl('Undo Clean the kitchen for Leo');
    });

    it('says that the stars are spent', () => {
      expect(getButton('Spent')).toBeDisabled();
    });

    it('offers Undo again once the balance covers it', async () => {
      const tasker = buildMembership({ userId: 'user-2', starBalance: 20 });

      await act(async () =>
        services.database.setQueryResult(buildActiveMembersQuery('group-1'), [tasker]),
      );

      expect(getButton('Undo')).toBeEnabled();
    });
  });
});

describe('Approve', () => {
  it('reports an error that arrives after the card has left the list', async () => {
    await renderApprovals();
    let rejectCommand;
    services.commands.runCommand.mockReturnValue(
      new Promise((_, reject) => (rejectCommand = reject)),
    );
    await pressControl(ROW_APPROVAL);
    act(() => setSubmissions([]));

    await act(async () => rejectCommand(new DomainError('STALE_SUBMISSION', 'decided')));

    expect(screen.getByTestId('toast')).toHaveTextContent(/already decided/);
  });

  it('is disabled offline', async () => {
    await renderApprovals();

    act(() => services.connectivity.setOnline(false));

    expect(getButton(ROW_APPROVAL)).toBeDisabled();
  });

  it("is absent for an admin's own work, with the reason", async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-1' })], 'admin');

    expect(screen.queryByLabelText(/^Approve /)).toBeNull();
    expect(screen.getByText('Another admin reviews your own work.')).toBeOnTheScreen();
  });

  it("is enabled for the only admin's own work", async () => {
    await renderApprovals([buildSubmittedEnrollment({ userId: 'user-1' })], 'creator');

    expect(getButton(ROW_APPROVAL)).toBeEnabled();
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
    services.commands.runCommand.mockRejectedValue(
      new DomainError('GROUP_DELETING', 'isDeleting=true'),
    );
    await typeReason('blurry');

    await pressControl('Reject');

    expect(screen.getByText('This group is being deleted.')).toBeOnTheScreen();
    expect(getReasonField()).toHaveDisplayValue('blurry');
  });

  it('asks before discarding a typed reason', async () => {
    await typeReason('blurry');

    await pressControl('Close');

    expect(screen.getByText('Discard this reason?')).toBeOnTheScreen();
  });

  describe('whose reply is lost after it has reached the list', () => {
    beforeEach(async () => {
      dropCommandReplies(services);
      await typeReason('blurry');
      await pressControl('Reject');
      act(() => setSubmissions([]));
      await advanceTime(REQUEST_TIMEOUT_MS);
    });

    it('reports an unknown outcome, not a conflict', () => {
      expect(screen.getByText(/^No answer yet/)).toBeOnTheScreen();
    });

    it('closes without calling the reason unsent', async () => {
      await pressControl('Close');

      expect(screen.queryByText('Discard this reason?')).toBeNull();
    });

    it('closes when the reply arrives', async () => {
      services.commands.runCommand.mockResolvedValue({});

      await advanceTime(MINUTE_MS);

      expect(screen.queryByLabelText('Reason')).toBeNull();
    });
  });
});
