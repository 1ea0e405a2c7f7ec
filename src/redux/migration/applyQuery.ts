import type { FieldFilter, QueryDefinition } from '../../services/database/DocumentQuery';

type Fields = { id: string } & Record<string, unknown>;

function matchesFilter(document: Fields, [fieldName, operator, operand]: FieldFilter): boolean {
  const value = document[fieldName];
  switch (operator) {
    case '==':
      return value === operand;
    case 'array-contains':
      return Array.isArray(value) && value.includes(operand);
    default:
      throw new Error(`operator=${operator} is not implemented`);
  }
}

/**
 * The server's answer to `query`, if `documents` are a superset of it from the query's group. It
 * implements only what the derived queries use, so it orders by a number, descending.
 */
export function applyQuery(
  { where = [], whereAny, orderBy, limit }: QueryDefinition,
  documents: Fields[],
): Fields[] {
  const matches = documents.filter(
    document =>
      where.every(filter => matchesFilter(document, filter)) &&
      (whereAny?.some(filter => matchesFilter(document, filter)) ?? true),
  );
  if (orderBy) {
    matches.sort((first, second) => Number(second[orderBy]) - Number(first[orderBy]));
  }
  return matches.slice(0, limit);
}
