import { deviceAuthPersistence } from '../src/services/auth/deviceAuthPersistence';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { sendBlobUtilRequest } from '../src/services/media/sendBlobUtilRequest';
import { registerDevApp } from './app/registerDevApp';

void registerDevApp({
  deviceServices: createDeviceServices(),
  authPersistence: deviceAuthPersistence,
  mediaTransport: sendBlobUtilRequest,
});
