import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../../theme';
import { IconButton } from '../IconButton/IconButton';
import { TextField, type TextFieldProps } from '../TextField/TextField';

type SearchFieldProps = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'autoFocus' | 'style'
>;

export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search size={sizes.icon} color={colors.textSecondary} />}
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => fieldProps.onChangeText('')}
          />
        )
      }
    />
  );
}
