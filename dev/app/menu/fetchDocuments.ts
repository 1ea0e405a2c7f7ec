import type { CollectionName, Documents } from '@tallystar/domain';
import { withTimeout } from '../../../src/services/common/withTimeout';
import type { DocumentQuery } from '../../../src/services/database/DocumentQuery';
import type { Services } from '../../../src/services/Services';

export function fetchDocuments<Name extends CollectionName>(
  { database }: Services,
  query: DocumentQuery<Name>,
): Promise<Documents[Name][]> {
  return withTimeout(
    new Promise((resolve, reject) => {
      const stopListener = database.listenToQuery(
        query,
        documents => {
          stopListener();
          resolve(documents as Documents[Name][]);
        },
        reject,
      );
    }),
  );
}
