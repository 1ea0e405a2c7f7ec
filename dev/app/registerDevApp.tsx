import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { App } from '../../src/App';
import { runBackgroundRefresh } from '../../src/redux/device/runBackgroundRefresh';
import { rootNavigationRef } from '../../src/routes/navigationRef';
import { reportFailures } from '../../src/services/errorReporter/reportFailures';
import { createDevServices, type DevPlatform, type DevServices } from './createDevServices';
import { getDevSettings, loadDevSettings, setOffline, setPermissionDenied } from './devSettings';
import { getActiveServices } from './getActiveServices';
import { DevMenuOverlay } from './menu/DevMenuOverlay';
import { restoreClockOffset, syncClockOffset } from './simulatedClock';

async function startServices(platform: DevPlatform): Promise<DevServices> {
  await Promise.all([loadDevSettings(), restoreClockOffset()]);
  const services = createDevServices(platform);
  if (!getDevSettings().isOffline) {
    void reportFailures(services.errorReporter, 'syncClockOffset', [syncClockOffset()]);
  }
  // End-to-end tests sign in, open screens and set the switches through this global.
  Object.assign(globalThis, {
    tallystar: {
      get services() {
        return getActiveServices(services);
      },
      navigation: rootNavigationRef,
      runBackgroundRefresh: () => runBackgroundRefresh(services),
      setOffline,
      setPermissionDenied,
    },
  });
  return services;
}

/** Runs the app against the emulators, and resolves to its services. */
export function registerDevApp(platform: DevPlatform): Promise<DevServices> {
  const servicesPromise = startServices(platform);
  platform.deviceServices.backgroundScheduler.registerTask(() =>
    servicesPromise.then(runBackgroundRefresh),
  );

  // A phone needs its root component registered synchronously, before the services exist.
  function DevRoot(): ReactElement | null {
    const [services, setServices] = useState<DevServices | null>(null);
    useEffect(() => void servicesPromise.then(setServices), []);
    return (
      services && (
        <DevMenuOverlay services={services}>
          <App services={services} />
        </DevMenuOverlay>
      )
    );
  }

  registerRootComponent(DevRoot);
  return servicesPromise;
}
