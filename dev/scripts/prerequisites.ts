import { spawnSync } from 'node:child_process';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export interface Prerequisite {
  isInstalled(): boolean;
  missingMessage: string;
}

function findExecutable(command: string): string | undefined {
  return which.sync(command, { nothrow: true }) ?? undefined;
}

export function findChromium(): string | undefined {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return commands.map(findExecutable).find(Boolean);
}

export const JAVA: Prerequisite = {
  // macOS has a `java` executable even when no runtime is installed.
  isInstalled: () => spawnSync('java', ['-version']).status === 0,
  missingMessage: 'Java was not found. The Firestore emulator needs it: install JDK 17 or later.',
};

export const FIREBASE_CLI: Prerequisite = {
  isInstalled: () => findExecutable('firebase') !== undefined,
  missingMessage: 'The Firebase CLI was not found. Run: npm install --global firebase-tools@14',
};

export const CHROMIUM: Prerequisite = {
  isInstalled: () => findChromium() !== undefined,
  missingMessage: 'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
};

export function assertInstalled(prerequisites: Prerequisite[]): void {
  const missingPrerequisites = prerequisites.filter(({ isInstalled }) => !isInstalled());
  if (missingPrerequisites.length > 0) {
    throw new Error(missingPrerequisites.map(({ missingMessage }) => missingMessage).join('\n'));
  }
}
