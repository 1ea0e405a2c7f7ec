import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { BottomSheet } from '../../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../../components/ui/Button/Button';
import { Divider } from '../../../../components/ui/Divider/Divider';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { SectionTitle } from '../../../../components/ui/SectionTitle/SectionTitle';
import { useStyles } from '../../../../theme';
import { buildStyles } from './ListSection.styles';

const MAX_INLINE_ROWS = 5;

interface ListSectionTitleProps {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
}

interface ListSectionProps<Item> extends ListSectionTitleProps {
  items: Item[];
  /** Also called inside a sheet, so a row cannot use the navigation context. */
  renderRow(item: Item): ReactElement;
}

export function ListSectionTitle({ title, action }: ListSectionTitleProps): ReactElement {
  const styles = useStyles(buildStyles);
  return <SectionTitle variant="overline" title={title} trailing={action} style={styles.title} />;
}

/** Shows the first rows in a card, and all of them in a virtualized sheet. */
export function ListSection<Item extends { id: string }>({
  title,
  action,
  items,
  renderRow,
}: ListSectionProps<Item>): ReactElement {
  const styles = useStyles(buildStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListSectionTitle title={title} action={action} />
      <ListCard>
        {items.slice(0, MAX_INLINE_ROWS).map(item => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {items.length > MAX_INLINE_ROWS && (
          <Button
            variant="text"
            label={`Show all ${items.length}`}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        hasList
        onClose={() => setIsSheetVisible(false)}
      >
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.sheetList}
        />
      </BottomSheet>
    </>
  );
}
