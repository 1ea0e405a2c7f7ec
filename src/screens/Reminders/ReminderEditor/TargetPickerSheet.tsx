import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReminderTarget, TargetType } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { Divider } from '../../../components/ui/Divider/Divider';
import { EmojiTile } from '../../../components/ui/EmojiTile/EmojiTile';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { describeTargetTime, prependGroupName } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './TargetPickerSheet.styles';
import { useTargetOptions, type TargetOption } from './useTargetOptions';

interface TargetPickerSheetProps {
  selectedId: string | undefined;
  now: number;
  onSelect: (target: ReminderTarget) => void;
  onClose: () => void;
}

const HEADINGS: Record<TargetType, string> = {
  taskDeadline: 'Task deadlines',
  taskSeries: 'Repeating tasks',
  rewardExpiry: 'Expiring rewards',
  fulfillment: 'Rewards to fulfill',
};

export function TargetPickerSheet({
  selectedId,
  now,
  onSelect,
  onClose,
}: TargetPickerSheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { options, ...loadState } = useTargetOptions(now);

  function renderOption({ item, index }: ListRenderItemInfo<TargetOption>): ReactElement {
    const { targetType, document, groupName } = item;
    const isSelected = document.id === selectedId;
    return (
      <>
        {options[index - 1]?.targetType === targetType ? (
          <Divider />
        ) : (
          <SectionTitle variant="overline" title={HEADINGS[targetType]} style={styles.heading} />
        )}
        <ListRow
          role="radio"
          isChecked={isSelected}
          leading={<EmojiTile size="small" emoji={document.emoji} />}
          title={document.title}
          titleLineCount={2}
          subtitle={prependGroupName(groupName, describeTargetTime(targetType, document, now))}
          trailing={<CheckIndicator isChecked={isSelected} />}
          onPress={() => {
            onClose();
            onSelect({ groupId: document.groupId, targetType, targetId: document.id });
          }}
        />
      </>
    );
  }

  return (
    <BottomSheet isVisible hasList title="Remind me about" onClose={onClose}>
      <FlashList
        data={options}
        keyExtractor={({ document }) => document.id}
        renderItem={renderOption}
        // The groups load in any order, and an anchored row would hide those that sort above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <LoadFallback state={loadState}>
            {options.length === 0 && (
              <EmptyState
                emoji="🗓️"
                title="Nothing with a date yet"
                text="Tasks with a deadline and rewards that expire will show up here."
              />
            )}
          </LoadFallback>
        }
      />
    </BottomSheet>
  );
}
