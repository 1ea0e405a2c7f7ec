import { useSyncExternalStore, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import type { DevServices } from '../app/createDevServices';
import { DevMenu } from '../app/menu/DevMenu';

/** Equals the media query in index.html. */
const desktopQuery = matchMedia('(min-width: 900px)');

function subscribeToDesktopQuery(listener: () => void): () => void {
  desktopQuery.addEventListener('change', listener);
  return () => desktopQuery.removeEventListener('change', listener);
}

// Unmounted at phone widths, where even hidden labels would match the locators of a test.
function SideMenu({ services }: { services: DevServices }): ReactElement | null {
  const isDesktop = useSyncExternalStore(subscribeToDesktopQuery, () => desktopQuery.matches);
  return isDesktop ? <DevMenu services={services} /> : null;
}

/** Shows the dev menu beside the phone frame. */
export function mountSideMenu(services: DevServices): void {
  if (document.body.dataset.size === 'tablet') {
    return;
  }
  AppRegistry.registerComponent('sideMenu', () => SideMenu);
  AppRegistry.runApplication('sideMenu', {
    rootTag: document.getElementById('side-menu'),
    initialProps: { services },
  });
}
