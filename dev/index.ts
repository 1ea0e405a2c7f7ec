import { deviceAuthPersistence } from '../src/services/auth/deviceAuthPersistence';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { sendBlobUtilRequest } from '../src/services/media/sendBlobUtilRequest';
import { registerDevApp } from './app/registerDevApp';
import { consoleErrorReporter } from './fakes/consoleErrorReporter';

void registerDevApp({
  deviceServices: createDeviceServices(consoleErrorReporter),
  authPersistence: deviceAuthPersistence,
  mediaTransport: sendBlobUtilRequest,
});
