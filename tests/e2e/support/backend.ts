import { DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { connectEmulatorBackend } from '../../../dev/seed/emulatorBackend';
import { createScenarios } from '../../support/scenarios';

const emulatorBackend = connectEmulatorBackend(DEV_PROJECT_ID);

/** Arranges and inspects the data of the project that the preview uses. */
export const backend = { ...emulatorBackend, ...createScenarios(emulatorBackend) };
