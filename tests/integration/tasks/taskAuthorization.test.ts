import { TASK_DEFAULTS } from '../../support/scenarios';
import { createTestGroup, runCommand } from '../support/testBackend';
import { createSubmittedFixture, runAsCreator, runAsMember } from './taskFixtures';

const ADMIN_COMMANDS = [
  'editTask',
  'closeTask',
  'reopenTask',
  'archiveTask',
  'approveEnrollment',
  'rejectEnrollment',
];
const MEMBER_COMMANDS = [
  'enrollInTask',
  'withdrawEnrollment',
  'submitEnrollment',
  'retractSubmission',
];

// Every command below is refused, so the tests can share their data.
let fixture;
let otherGroup;

beforeAll(async () => {
  fixture = { ...(await createSubmittedFixture()), ...TASK_DEFAULTS, reason: 'blurry' };
  otherGroup = await createTestGroup();
});

it.each(['addTask', ...ADMIN_COMMANDS])('refuses %s from an ordinary member', async name => {
  await expect(runAsMember(fixture, name)).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

it.each(MEMBER_COMMANDS)('refuses %s from a non-member', async name => {
  await expect(runCommand(otherGroup.creatorId, name, fixture)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

it.each([...ADMIN_COMMANDS, ...MEMBER_COMMANDS])(
  "refuses %s on another group's task",
  async name => {
    await expect(runAsCreator({ ...fixture, ...otherGroup }, name)).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  },
);
