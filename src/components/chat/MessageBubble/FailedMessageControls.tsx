import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeEntryStatus } from '../../../hooks/outbox/describeEntryStatus';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import { hasUnusablePhoto, type OutboxEntry } from '../../../redux/outbox/outboxEntry';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { buildStyles } from './MessageBubble.styles';

/** For a message that has failed, keeps failing or whose upload hangs. */
export function FailedMessageControls({ entry }: { entry: OutboxEntry<'message'> }): ReactElement {
  const styles = useStyles(buildStyles);
  const { retry, discard } = useEntryActions(entry);
  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" tone="danger" style={styles.failureReason}>
        {describeEntryStatus(entry)}
      </AppText>
      <View style={styles.failureButtons}>
        <Button label="Don't send" variant="dangerOutline" size="small" onPress={discard} />
        {!hasUnusablePhoto(entry) && (
          <Button label="Retry" variant="tint" size="small" onPress={retry} />
        )}
      </View>
    </View>
  );
}
