import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** `hooks/tasks` for `hooks/tasks/useTask`, and `redux` for `redux/store`. */
function getDirectory(filePath) {
  const segments = filePath.split('/');
  return segments.slice(0, segments.length > 2 ? 2 : 1).join('/');
}

/** Omits imports of the store's types, which Redux Toolkit has every slice use. */
function listImports() {
  return readdirSync('src', { recursive: true })
    .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
    .flatMap(filePath =>
      [...readFileSync(path.join('src', filePath), 'utf8').matchAll(/from '(\.[^']+)'/g)]
        .map(([, specifier]) => path.join(path.dirname(filePath), specifier))
        .filter(importPath => importPath !== 'redux/store')
        .map(importPath => ({
          description: `${filePath} imports ${importPath}`,
          source: getDirectory(filePath),
          target: getDirectory(importPath),
        })),
    )
    .filter(({ source, target }) => source !== target);
}

function listReachableDirectories(imports, startDirectory) {
  const directories = new Set([startDirectory]);
  for (const directory of directories) {
    imports
      .filter(({ source }) => source === directory)
      .forEach(({ target }) => directories.add(target));
  }
  return directories;
}

it('finds no import cycle between the directories of src', () => {
  const imports = listImports();
  const targets = [...new Set(imports.map(({ target }) => target))];
  const reachableDirectoriesByTarget = new Map(
    targets.map(target => [target, listReachableDirectories(imports, target)]),
  );

  const cyclicImports = imports.filter(({ source, target }) =>
    reachableDirectoriesByTarget.get(target).has(source),
  );

  expect(cyclicImports.map(({ description }) => description)).toEqual([]);
});
