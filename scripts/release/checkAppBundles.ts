import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { checkBundleSources, readSourcePaths } from './checkBundleSources';
import { runProcess } from './runProcess';

const ENTRY_PATH = 'index.js';
export const MAX_ANDROID_TOTAL_BYTES = 7_000_000;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function getDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entry => statSync(path.join(directory, entry)))
    .filter(stats => stats.isFile())
    .reduce((sum, stats) => sum + stats.size, 0);
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Bundles and compiles with the flags of a Gradle release build. Returns the total size in bytes. */
export function buildAppBundle(platform: 'android' | 'ios', outputDirectory: string): number {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const assetDirectory = path.join(outputDirectory, `${platform}-assets`);

  runProcess(
    'node_modules/.bin/expo',
    [
      'export:embed',
      `--platform=${platform}`,
      `--entry-file=${ENTRY_PATH}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetDirectory}`,
      '--dev=false',
      '--minify=false',
    ],
    { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  checkBundleSources(ENTRY_PATH, readSourcePaths(sourceMapPath, '.'));
  runProcess(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bytecodeBytes = statSync(bytecodePath).size;
  const totalBytes = bytecodeBytes + getDirectoryBytes(assetDirectory);
  console.log(
    `${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, ${formatMegabytes(totalBytes)} with assets`,
  );
  return totalBytes;
}

export function checkAppBundles(outputDirectory: string): void {
  const totalBytes = buildAppBundle('android', outputDirectory);
  if (totalBytes > MAX_ANDROID_TOTAL_BYTES) {
    throw new Error(`Android totalBytes=${totalBytes} exceeds ${MAX_ANDROID_TOTAL_BYTES}`);
  }
  buildAppBundle('ios', outputDirectory);
}
