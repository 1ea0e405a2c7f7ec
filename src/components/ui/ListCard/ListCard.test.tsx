import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Divider } from '../Divider/Divider';
import { ListRow } from '../ListRow/ListRow';
import { ListCard } from './ListCard';
import { ListCardCell } from './ListCardCell';

it('draws no divider for an absent child', () => {
  render(
    <ListCard>
      <ListRow title="Stars" />
      {null}
      <ListRow title="Deadline" />
    </ListCard>,
  );

  expect(screen.UNSAFE_getAllByType(Divider)).toHaveLength(1);
});

it('draws dividers only between the cells of a FlashList', async () => {
  render(
    <FlashList
      data={['First', 'Second', 'Third']}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === 2}>
          <ListRow title={item} />
        </ListCardCell>
      )}
    />,
  );

  expect(await screen.findByText('Third')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Divider)).toHaveLength(2);
});
