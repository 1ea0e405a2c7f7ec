import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run migrate -- --project <id> [--dry-run]';

const PROJECT_ID_PATTERN = /^[a-z][a-z0-9-]*$/;

interface MigrationArguments {
  projectId: string;
  isDryRun: boolean;
}

function readArguments(args: string[], environment: NodeJS.ProcessEnv): MigrationArguments {
  const { project: projectId, 'dry-run': isDryRun } = parseArgs({
    args,
    options: { project: { type: 'string' }, 'dry-run': { type: 'boolean', default: false } },
  }).values;

  if (projectId === undefined) {
    throw new Error('--project is required');
  }
  if (!PROJECT_ID_PATTERN.test(projectId)) {
    throw new Error(`--project=${projectId} is not a Firebase project id`);
  }
  if (projectId.startsWith('demo-') && !environment.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      `--project=${projectId} is a demo project and requires FIRESTORE_EMULATOR_HOST`,
    );
  }
  // npm consumes a --dry-run that precedes the `--` separator, and still runs the script.
  return { projectId, isDryRun: isDryRun || environment.npm_config_dry_run === 'true' };
}

/** Throws an error whose message names the invalid argument and shows the usage. */
export function parseArguments(args: string[], environment: NodeJS.ProcessEnv): MigrationArguments {
  try {
    return readArguments(args, environment);
  } catch (error) {
    throw new Error(`${(error as Error).message}\n${USAGE}`, { cause: error });
  }
}
