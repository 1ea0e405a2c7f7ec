import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runProcess } from './runProcess';

/** Runs a command of the autolinker that settings.gradle and the Podfile use. */
function runAutolinking<Output>(...args: string[]): Output {
  return JSON.parse(runProcess('node_modules/.bin/expo-modules-autolinking', [...args, '--json']));
}

function getLinkedPackageNames(platform: string): string[] {
  const reactNativeConfig = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    `--platform=${platform}`,
  );
  const expoConfig = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    `--platform=${platform}`,
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ];
}

export function checkAutolinking(): void {
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>('verify');
  if (duplicates.length > 0) {
    const duplicateNames = duplicates.map(({ name }) => name);
    throw new Error(`Native packages are installed more than once: ${duplicateNames.join(', ')}`);
  }

  const expectedNames = [
    ...Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android/build.gradle`),
    ),
    ...readdirSync('modules').filter(name => !name.startsWith('.')),
  ];
  for (const platform of ['android', 'ios']) {
    const linkedNames = getLinkedPackageNames(platform);
    const missingNames = expectedNames.filter(name => !linkedNames.includes(name));
    if (missingNames.length > 0) {
      throw new Error(`Autolinking for platform=${platform} omits ${missingNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${expectedNames.length} native packages on Android and iOS`);
}

export function checkCodegen(outputDirectory: string): void {
  runProcess('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('codegen: generated for Android and iOS');
}
