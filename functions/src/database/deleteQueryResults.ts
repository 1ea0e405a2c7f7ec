import type { Query } from 'firebase-admin/firestore';
import { iteratePages } from './iteratePages';

/** Commits once per page. Calling it again finishes an interrupted run. */
export async function deleteQueryResults(query: Query): Promise<void> {
  for await (const page of iteratePages(query.select())) {
    const batch = query.firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
