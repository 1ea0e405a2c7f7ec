import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields the results of `query` a page at a time, so memory does not grow with their number. */
export async function* iteratePages<Document>(
  query: Query<Document>,
): AsyncGenerator<QueryDocumentSnapshot<Document>[], undefined> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
