import type { CollectionName, Documents } from '@tallystar/domain';
import isDeepEqual from 'fast-deep-equal';
import { selectCachedDocument } from '../../redux/queryCache/queryCacheSelectors';
import { useAppSelector } from '../common/storeHooks';
import { useQuery, type LoadState } from './useQuery';

export interface DocumentState<Document> extends LoadState {
  /** Null with the status `ready` means that the document does not exist. */
  document: Document | null;
}

/** Returns the document from any cached list at once, and keeps it current. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  documentId: string | null,
  groupId: string | null,
): DocumentState<Documents[Name]> {
  const { status, retry } = useQuery(
    documentId === null ? null : { collection, groupId, documentId },
  );
  const document = useAppSelector(
    state => (documentId === null ? null : selectCachedDocument(state, collection, documentId)),
    isDeepEqual,
  );
  return {
    document: document ?? null,
    status: document === undefined ? status : 'ready',
    retry,
  };
}
