import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns repository-relative paths. `sourceRoot` is the directory that `sources` start from. */
export function readSourcePaths(sourceMapPath: string, sourceRoot: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative('.', path.join(sourceRoot, source)));
}

export function checkBundleSources(entryPath: string, sourcePaths: string[]): void {
  // Without this, a change in the bundler's path format would make the next check always pass.
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`The source map does not list entryPath=${entryPath}`);
  }
  const developmentPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith('dev/'));
  if (developmentPaths.length > 0) {
    throw new Error(`The release bundle of ${entryPath} contains ${developmentPaths.join(', ')}`);
  }
}
