import path from 'node:path';
import ts from 'typescript';
import type { QueryShape } from './queryShape';

// The functions chain `where` calls inline, so their queries are read from the source with the type
// checker. That also finds the queries that no test runs.

const { options } = ts.getParsedCommandLineOfConfigFile('tsconfig.node.json', {}, ts.sys);
const program = ts.createProgram(['functions/src/index.ts'], options);
const checker = program.getTypeChecker();

function listDescendants(node) {
  return node.getChildren().flatMap(child => [child, ...listDescendants(child)]);
}

function getPosition(node) {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1}`;
}

function isQuery(node) {
  return checker.getTypeAtLocation(node).symbol?.name === 'Query';
}

function isCallOf(node, functionName) {
  return ts.isCallExpression(node) && node.expression.getText() === functionName;
}

function getDocumentType(node) {
  return checker.getTypeArguments(checker.getTypeAtLocation(node))[0];
}

function getLiteralText(node) {
  return node && ts.isStringLiteral(node) ? node.text : undefined;
}

function applyMethodCall(shape, call) {
  const [fieldPath, secondArgument] = call.arguments.map(getLiteralText);
  switch (call.expression.name.text) {
    case 'where':
      return { ...shape, filters: [...shape.filters, [fieldPath, secondArgument]] };
    case 'orderBy':
      // The paging helpers order by a variable: the range-filtered field, as Firestore does anyway.
      return fieldPath
        ? { ...shape, orderBy: fieldPath, direction: secondArgument ?? 'asc' }
        : shape;
    default:
      return shape;
  }
}

/** Follows a query through its calls, variables and conditions, back to a collection or parameter. */
function resolveShapes(node) {
  if (!isQuery(node)) {
    return [{ filters: [] }];
  }
  if (ts.isParenthesizedExpression(node)) {
    return resolveShapes(node.expression);
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(resolveShapes);
  }
  if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)) {
    return resolveShapes(node.expression.expression).map(shape => applyMethodCall(shape, node));
  }
  if (ts.isCallExpression(node)) {
    return listDescendants(checker.getResolvedSignature(node).declaration)
      .filter(ts.isReturnStatement)
      .flatMap(({ expression }) => resolveShapes(expression));
  }
  const symbol =
    checker.getShorthandAssignmentValueSymbol(node.parent) ?? checker.getSymbolAtLocation(node);
  const { initializer } = symbol.valueDeclaration;
  return initializer ? resolveShapes(initializer) : [{ filters: [] }];
}

/** A query is complete where it is run or handed to other code. */
function isComplete(node) {
  const { parent } = node;
  if (ts.isParenthesizedExpression(parent) || ts.isConditionalExpression(parent)) {
    return isComplete(parent);
  }
  return ts.isPropertyAccessExpression(parent)
    ? ['get', 'count', 'stream'].includes(parent.name.text)
    : ts.isCallExpression(parent) ||
        ts.isArrayLiteralExpression(parent) ||
        ts.isObjectLiteralElement(parent);
}

/** `collection` is undefined in a helper that serves several collections. */
export function listFunctionQueries(): QueryShape[] {
  const nodes = program
    .getSourceFiles()
    .filter(({ fileName }) => path.relative('.', fileName).startsWith('functions/src/'))
    .flatMap(listDescendants);
  const collectionsByType = new Map(
    nodes
      .filter(node => isCallOf(node, 'openCollection'))
      .map(call => [getDocumentType(call), getLiteralText(call.arguments[1])]),
  );

  return nodes
    .filter(node => ts.isIdentifier(node) || ts.isCallExpression(node))
    .filter(node => isComplete(node) && isQuery(node))
    .flatMap(node =>
      resolveShapes(node).map(shape => ({
        ...shape,
        name: getPosition(node),
        collection: collectionsByType.get(getDocumentType(node)),
        summedField: isCallOf(node.parent, 'sumField')
          ? getLiteralText(node.parent.arguments[2])
          : undefined,
      })),
    );
}
