import { FUNCTIONS_REGION } from '@tallystar/domain';
import { requireNativeModule } from 'expo';
import { deviceAuthPersistence } from './auth/deviceAuthPersistence';
import { createNativeBillingService } from './billing/nativeBillingService';
import { createBackendServices, initializeFirebase } from './createBackendServices';
import { createDeviceServices } from './createDeviceServices';
import { createSlotServices } from './createSlotServices';
import {
  createCrashlyticsReporter,
  type CrashReportingModule,
} from './errorReporter/createCrashlyticsReporter';
import { sendBlobUtilRequest } from './media/sendBlobUtilRequest';
import { createPushService } from './push/createPushService';
import type { ExternalLinks, Services } from './Services';

interface ReleaseSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  links: ExternalLinks;
}

export function createReleaseServices({ firebase, links }: ReleaseSettings): Services {
  const deviceServices = createDeviceServices(
    createCrashlyticsReporter(requireNativeModule<CrashReportingModule>('CrashReporting')),
  );
  return createSlotServices(slotIndex => {
    const backendServices = createBackendServices(
      initializeFirebase(firebase, deviceAuthPersistence, slotIndex),
      `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`,
      sendBlobUtilRequest,
    );
    return {
      ...backendServices,
      ...deviceServices,
      billing: createNativeBillingService(backendServices.commands, deviceServices.errorReporter),
      push: createPushService({ ...backendServices, ...deviceServices }),
      links,
    };
  });
}
