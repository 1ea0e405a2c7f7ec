import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import {
  describeEntryOutcome,
  describeEntryStatus,
} from '../../../hooks/outbox/describeEntryStatus';
import { useEntryActions } from '../../../hooks/outbox/useEntryActions';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import type { OutboxEntry } from '../../../redux/outbox/outboxEntry';
import { selectUndismissedResults } from '../../../redux/outbox/outboxSelectors';
import { useAppTheme, useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { IconButton } from '../../ui/IconButton/IconButton';
import { CreditRequestButton } from '../CreditRequestButton/CreditRequestButton';
import { buildStyles } from './OutboxResults.styles';

interface OutboxResultsProps {
  onOpenOutbox(): void;
}

interface ResultNoticeProps extends OutboxResultsProps {
  entry: OutboxEntry;
  otherResultCount: number;
}

function ResultNotice({ entry, otherResultCount, onOpenOutbox }: ResultNoticeProps): ReactElement {
  const { tones } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { discard } = useEntryActions(entry);
  const hasFailed = entry.status === 'failed';
  const { background, foreground: color } = tones[hasFailed ? 'danger' : 'success'];
  const title = describeEntryOutcome(entry);
  const reason = hasFailed ? describeEntryStatus(entry) : undefined;
  useAnnouncement([title, reason]);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="label" style={{ color }}>
            {title}
          </AppText>
          {!!reason && (
            <AppText variant="caption" style={{ color }}>
              {reason}
            </AppText>
          )}
        </View>
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          iconTone="default"
          onPress={discard}
          style={styles.dismissButton}
        />
      </View>
      <CreditRequestButton entry={entry} />
      {otherResultCount > 0 && (
        <Button
          label={`See ${formatNumber(otherResultCount)} more`}
          variant="surface"
          size="small"
          onPress={onOpenOutbox}
        />
      )}
    </View>
  );
}

/** The oldest outcome that no control has shown. It stays until the user dismisses it. */
export function OutboxResults({ onOpenOutbox }: OutboxResultsProps): ReactElement | null {
  const [entry, ...otherEntries] = useAppSelector(selectUndismissedResults);
  const isFocused = useIsFocused();
  if (!entry || !isFocused) {
    return null;
  }
  return (
    <ResultNotice
      entry={entry}
      otherResultCount={otherEntries.length}
      onOpenOutbox={onOpenOutbox}
    />
  );
}
