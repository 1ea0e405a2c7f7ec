import X from 'lucide-react-native/icons/x';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../src/components/ui/AppText/AppText';
import { IconButton } from '../../../src/components/ui/IconButton/IconButton';
import { ListCard } from '../../../src/components/ui/ListCard/ListCard';
import { SwitchRow } from '../../../src/components/ui/SwitchRow/SwitchRow';
import { runBackgroundRefresh } from '../../../src/redux/device/runBackgroundRefresh';
import { useStyles } from '../../../src/theme';
import type { DevServices } from '../createDevServices';
import { getDevSettings, setAppClosed, setOffline, subscribeToDevSettings } from '../devSettings';
import { getActiveServices } from '../getActiveServices';
import { ActionChips } from './ActionChips';
import { emitTestPush } from './devActions';
import { buildStyles } from './DevMenu.styles';
import {
  listJobActions,
  listLoginActions,
  listPermissionActions,
  listPurchaseActions,
  listSimulationActions,
  listSubscriptionActions,
} from './listMenuActions';

const POLL_INTERVAL_MS = 500;

interface DevMenuProps {
  services: DevServices;
  /** Given when the menu covers the app. Actions call it too, so that their effect is visible. */
  onClose?(): void;
}

// A subscription to the session manager would keep the sessions of a closed app running.
function pollForChanges(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function DevMenu({ services: rootServices, onClose }: DevMenuProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { isAppClosed, isOffline, deniedPermissions } = useSyncExternalStore(
    subscribeToDevSettings,
    getDevSettings,
  );
  const services = useSyncExternalStore(pollForChanges, () => getActiveServices(rootServices));
  const [userId, setUserId] = useState<string>();
  useEffect(() => services.auth.onUserChange(user => setUserId(user?.id)), [services]);

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText variant="title">Dev menu</AppText>
        {onClose && <IconButton icon={X} label="Close dev menu" onPress={onClose} />}
      </View>
      <ActionChips
        title="Sign in as"
        role="radio"
        actions={listLoginActions(rootServices, userId)}
        onActionStart={onClose}
      />
      <ActionChips
        title="Simulate"
        actions={listSimulationActions(rootServices)}
        onActionStart={onClose}
      />
      <ListCard>
        <SwitchRow
          title="Offline"
          subtitle="Disconnects the app from the emulators"
          value={isOffline}
          onValueChange={setOffline}
        />
        <SwitchRow
          title="App closed"
          subtitle="Ends the app's sessions until you turn it off"
          value={isAppClosed}
          onValueChange={setAppClosed}
        />
      </ListCard>
      <ActionChips
        title="While the app is closed"
        actions={[
          { label: 'Run background refresh', run: () => runBackgroundRefresh(rootServices) },
        ]}
      />
      <ActionChips
        title="Deny a permission"
        role="checkbox"
        actions={listPermissionActions(deniedPermissions)}
      />
      <ActionChips title="Run a scheduled job" actions={listJobActions()} onActionStart={onClose} />
      {userId !== undefined && (
        <>
          <ActionChips
            title="Set the subscription"
            actions={listSubscriptionActions(services)}
            onActionStart={onClose}
          />
          <ActionChips
            title="Script the next purchase"
            actions={listPurchaseActions(services)}
            onActionStart={onClose}
          />
          <ActionChips
            title="Push"
            actions={[{ label: 'Emit a test message', run: () => emitTestPush(services, userId) }]}
            onActionStart={onClose}
          />
        </>
      )}
    </ScrollView>
  );
}
