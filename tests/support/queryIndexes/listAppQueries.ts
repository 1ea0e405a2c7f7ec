import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { QueryShape } from './queryShape';

const QUERY_DIRECTORY = path.resolve('src/queries');

/** One shape for each alternative of `whereAny`. */
function listShapes(name, query): QueryShape[] {
  const { collection, groupId, where = [], whereAny, orderBy, direction = 'desc' } = query;
  const commonFilters = groupId === null ? where : [['groupId', '=='], ...where];
  const filterSets = whereAny?.map(filter => [...commonFilters, filter]) ?? [commonFilters];
  return filterSets.map(filters => ({ name, collection, filters, orderBy, direction }));
}

/** Calls every exported `build…Query` function. */
export function listAppQueries(): QueryShape[] {
  return readdirSync(QUERY_DIRECTORY)
    .filter(fileName => fileName.endsWith('Queries.ts'))
    .flatMap(fileName => Object.entries(require(path.join(QUERY_DIRECTORY, fileName))))
    .filter(([exportName]) => /^build\w+Query$/.test(exportName))
    .flatMap(([name, buildQuery]) => listShapes(name, buildQuery('first-id', 'second-id')));
}
