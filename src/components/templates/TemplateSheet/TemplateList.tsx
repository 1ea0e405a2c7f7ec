import type { Template, TemplateCategory, TemplateFields } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../../theme';
import { ChipGroup, type ChipOption } from '../../ui/ChipGroup/ChipGroup';
import { DividedList } from '../../ui/DividedList/DividedList';
import { buildStyles } from './TemplateList.styles';
import { TemplateRow } from './TemplateRow';

interface TemplateListProps<Fields extends TemplateFields> {
  templates: Template<Fields>[];
  onSelect: (fields: Fields) => void;
}

const CATEGORY_OPTIONS: ChipOption<TemplateCategory>[] = [
  { value: 'family', label: 'Family' },
  { value: 'children', label: 'Kids' },
  { value: 'flatShare', label: 'Flat-share' },
  { value: 'club', label: 'Club' },
];

/** The content of a `BottomSheet` with `hasList`, whose fixed height keeps the chips in position. */
export function TemplateList<Fields extends TemplateFields>({
  templates,
  onSelect,
}: TemplateListProps<Fields>): ReactElement {
  const styles = useStyles(buildStyles);
  const [category, setCategory] = useState<TemplateCategory>('family');
  const options = CATEGORY_OPTIONS.filter(({ value }) =>
    templates.some(({ categories }) => categories.includes(value)),
  );
  return (
    <>
      <View style={styles.categories}>
        <ChipGroup
          label="Kind of group"
          isOutlined
          isFilled
          options={options}
          value={category}
          onChange={setCategory}
        />
      </View>
      <ScrollView key={category} contentContainerStyle={styles.rows}>
        <DividedList>
          {templates
            .filter(({ categories }) => categories.includes(category))
            .map(({ id, fields }) => (
              <TemplateRow key={id} fields={fields} onPress={() => onSelect(fields)} />
            ))}
        </DividedList>
      </ScrollView>
    </>
  );
}
