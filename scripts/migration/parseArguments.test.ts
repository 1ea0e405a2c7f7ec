import { parseArguments } from './parseArguments';

const EMULATOR_ENVIRONMENT = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' };

it.each([
  [['--project', 'demo-app'], false],
  [['--dry-run', '--project=demo-app'], true],
])('parses %j', (args, isDryRun) => {
  expect(parseArguments(args, EMULATOR_ENVIRONMENT)).toEqual({ projectId: 'demo-app', isDryRun });
});

it('makes a dry run when npm has consumed the option', () => {
  const environment = { ...EMULATOR_ENVIRONMENT, npm_config_dry_run: 'true' };

  expect(parseArguments(['--project', 'demo-app'], environment).isDryRun).toBe(true);
});

it.each([
  [[], '--project is required'],
  [['--project'], 'argument missing'],
  [['--project', 'My App'], '--project=My App is not a Firebase project id'],
  [['--project', 'demo-app'], 'requires FIRESTORE_EMULATOR_HOST'],
  [['--project', 'demo-app', '--dryrun'], "Unknown option '--dryrun'"],
  [['demo-app'], "Unexpected argument 'demo-app'"],
])('rejects %j with the cause and the usage', (args, expectedCause) => {
  expect(() => parseArguments(args, {})).toThrow(new RegExp(`${expectedCause}.*\nUsage: `));
});
