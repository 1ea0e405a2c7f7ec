import type { LedgerEntry } from '@tallystar/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { formatNumber, formatSignedNumber, formatStars } from '../../../format';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useStyles } from '../../../theme';
import { describeLedgerEntry, type LedgerEntryContext } from './describeLedgerEntry';
import { buildStyles } from './StarHistory.styles';

interface LedgerRowProps extends LedgerEntryContext {
  /** Reserves the width of Undo, so that the amounts of all rows align. */
  hasUndoColumn: boolean;
  /** Set when the user may undo this row's approval. */
  onUndo?(entry: LedgerEntry): void;
}

export const LedgerRow = memo(function LedgerRow({
  hasUndoColumn,
  onUndo,
  ...context
}: LedgerRowProps): ReactElement {
  const { groupId, subjectType, subjectId, delta, balanceAfter } = context.entry;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { emoji, title, description } = describeLedgerEntry(context);

  function openSubject(): void {
    if (subjectType === 'task') {
      navigation.navigate('TaskDetail', { groupId, taskId: subjectId });
    } else {
      navigation.navigate('RewardDetail', { groupId, rewardId: subjectId });
    }
  }

  return (
    <ListRow
      accessibilityLabel={`${title}, ${description}, ${formatSignedNumber(delta)}, balance ${formatStars(balanceAfter)}`}
      leading={<EmojiTile emoji={emoji} size="small" />}
      title={title}
      titleLineCount={2}
      subtitle={description}
      onPress={subjectType === 'group' ? undefined : openSubject}
      trailing={
        <View style={styles.amounts}>
          <AppText variant="subheading" tone={delta > 0 ? 'primary' : 'default'}>
            {formatSignedNumber(delta)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatNumber(balanceAfter)}
          </AppText>
        </View>
      }
      action={
        hasUndoColumn && (
          <View style={styles.undoColumn}>
            {onUndo && (
              <IconButton
                icon={Undo2}
                label={`Undo ${title}`}
                variant="plain"
                onPress={() => onUndo(context.entry)}
              />
            )}
          </View>
        )
      }
    />
  );
});
