import { getMembershipId } from '@tallystar/domain';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import type { AppThunk } from '../store';
import { loadQueries } from './loadQueries';

export type SingleDocumentQuery = QueryDefinition & { documentId: string };

export function getMemberQuery(groupId: string, userId: string): SingleDocumentQuery {
  return { collection: 'memberships', groupId, documentId: getMembershipId(groupId, userId) };
}

/** Loads the documents that no cached result has. Never rejects: they only provide names. */
export function loadMissingDocuments(queries: SingleDocumentQuery[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const missingQueries = queries.filter(
      ({ collection, documentId }) =>
        selectCachedDocument(getState(), collection, documentId) === undefined,
    );
    return reportFailures(services.errorReporter, 'loadMissingDocuments', [
      dispatch(loadQueries(missingQueries)),
    ]);
  };
}
