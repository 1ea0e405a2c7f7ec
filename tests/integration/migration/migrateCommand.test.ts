import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { database } from '../support/testBackend';
import { CLUB_ID, loadDocuments } from './migrationFixtures';

function runMigrateScript() {
  const args = ['run', '--silent', 'migrate', '--', '--project', database.firestore.projectId];
  // Jest's `process.env` is a copy, which has the emulator variables.
  return promisify(execFile)('npm', args, { env: process.env });
}

beforeEach(() => loadDocuments());

it('prints its target, its progress and what it upgraded', async () => {
  const { stdout } = await runMigrateScript();

  expect(stdout).toContain(`on the emulator at ${process.env.FIRESTORE_EMULATOR_HOST}`);
  expect(stdout).toContain('Processed 4 of 4 groups');
  expect(stdout).toMatch(/Upgraded .*groups=4 ledger=22/);
});

it('exits with code 1 and names a group that failed', async () => {
  await database.firestore.doc('enrollments/corrupt').set({ groupId: CLUB_ID, taskId: 'missing' });

  await expect(runMigrateScript()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Failed on groupId=${CLUB_ID}`),
  });
});
