import {
  buildRequirementSchema,
  isUpdateRequired,
  type AppBuild,
  type BuildRequirement,
} from '@tallystar/domain';
import type { DatabaseReader } from '../database/DatabaseService';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseStoredValue } from '../storage/parseStoredValue';
import { STORAGE_VERSION } from '../storage/userStorage';

const STORAGE_KEY = `${STORAGE_VERSION}/buildRequirement`;

interface RequirementServices {
  appBuild: AppBuild;
  database: DatabaseReader;
  errorReporter: ErrorReporter;
  storage: KeyValueStorage;
}

/** The last known requirement, if the installed build does not meet it. Never rejects. */
export async function loadUnmetRequirement({
  appBuild,
  errorReporter,
  storage,
}: RequirementServices): Promise<BuildRequirement | null> {
  try {
    const storedText = await storage.getItem(STORAGE_KEY);
    const requirement = parseStoredValue<BuildRequirement>(storedText, buildRequirementSchema);
    return requirement && isUpdateRequired(appBuild, requirement) ? requirement : null;
  } catch (error) {
    errorReporter.reportError('loadBuildRequirement', error);
    return null;
  }
}

/** Reports and stores each change. A missing or malformed document requires nothing. */
export function listenToUnmetRequirement(
  { appBuild, database, errorReporter, storage }: RequirementServices,
  onChange: (requirement: BuildRequirement | null) => void,
): () => void {
  return database.listenToQuery(
    { collection: 'buildRequirements', groupId: null, documentId: appBuild.platform },
    ([document]) => {
      const { data, error } = buildRequirementSchema.safeParse(document);
      if (document && error) {
        errorReporter.reportError('parseBuildRequirement', error);
      }
      const requirement = data && isUpdateRequired(appBuild, data) ? data : null;
      void reportFailures(errorReporter, 'saveBuildRequirement', [
        requirement
          ? storage.setItem(STORAGE_KEY, JSON.stringify(requirement))
          : storage.removeItem(STORAGE_KEY),
      ]);
      onChange(requirement);
    },
    error => errorReporter.reportError('listenToBuildRequirement', error),
  );
}
