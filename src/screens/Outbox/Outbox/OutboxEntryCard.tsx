import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '../../../components/media/Photo/Photo';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { describeEntry } from '../../../hooks/outbox/describeEntry';
import { describeEntryStatus } from '../../../hooks/outbox/describeEntryStatus';
import { getEntryPhoto, isEntryPending, type OutboxEntry } from '../../../redux/outbox/outboxEntry';
import { selectFailedDependency } from '../../../redux/outbox/outboxSelectors';
import { useStyles } from '../../../theme';
import { EntryButtons } from './EntryButtons';
import { getEntryLocation, selectLocationText } from './entryLocation';
import { buildStyles } from './OutboxEntryCard.styles';

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  onDiscard(): void;
}

function StatusTile({ entry }: { entry: OutboxEntry }): ReactElement {
  if (isEntryPending(entry)) {
    return <IconTile icon={Clock} tone="warning" />;
  }
  return entry.status === 'failed' ? (
    <IconTile icon={TriangleAlert} tone="danger" />
  ) : (
    <IconTile icon={Check} tone="success" />
  );
}

export function OutboxEntryCard({ entry, onDiscard }: OutboxEntryCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const photo = getEntryPhoto(entry.content);
  const location = getEntryLocation(entry.content);
  const locationText = useAppSelector(state => selectLocationText(state, location));
  const failedDependency = useAppSelector(state => selectFailedDependency(state, entry));

  function describeStatus(): string {
    if (failedDependency) {
      return `${describeEntry(failedDependency)} has to go through first.`;
    }
    if (isEntryPending(entry) && !isOnline) {
      return entry.firstAttemptAt === null
        ? "It will send when you're back online."
        : "We'll check whether it went through when you're back online.";
    }
    return describeEntryStatus(entry);
  }

  function openPhoto(storageKey: string): void {
    navigation.navigate('PhotoViewer', {
      groupId: location.groupId ?? '',
      photos: [{ storageKey, label: 'Unsent photo' }],
      initialIndex: 0,
    });
  }

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.row}>
        <StatusTile entry={entry} />
        <View accessible style={styles.texts}>
          <AppText variant="subheading">{describeEntry(entry)}</AppText>
          {locationText !== '' && (
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              {locationText}
            </AppText>
          )}
          <AppText
            variant="captionStrong"
            tone={entry.status === 'failed' ? 'danger' : 'secondary'}
          >
            {describeStatus()}
          </AppText>
        </View>
        {photo && (
          <Photo
            storageKey={photo.storageKey}
            label="Unsent photo"
            isCompact
            style={styles.photo}
            onPress={() => openPhoto(photo.storageKey)}
          />
        )}
      </View>
      {!failedDependency && <EntryButtons entry={entry} onDiscard={onDiscard} />}
    </Card>
  );
}
