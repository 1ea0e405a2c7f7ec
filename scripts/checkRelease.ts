// The release checks that need neither Xcode nor the Android SDK.
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppBundles } from './release/checkAppBundles';
import { checkFunctionsPackage } from './release/checkFunctionsPackage';
import { checkAutolinking, checkCodegen } from './release/checkNativeModules';
import { checkFunctionsLockfile } from './release/functionsLockfile';

const outputDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'tallystar-release-')));

try {
  checkAutolinking();
  checkCodegen(path.join(outputDirectory, 'codegen'));
  checkFunctionsLockfile();
  checkFunctionsPackage(path.join(outputDirectory, 'functions'));
  checkAppBundles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
