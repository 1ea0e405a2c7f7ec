import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles, type Tone } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Badge } from '../../ui/Badge/Badge';
import { FieldMessage, type FieldMessageProps } from '../../ui/FieldMessage/FieldMessage';
import { ListRow } from '../../ui/ListRow/ListRow';
import { buildStyles } from './OptionalValueRow.styles';

interface OptionalValueRowProps extends FieldMessageProps {
  icon: LucideIcon;
  title: string;
  valueText: string | null;
  /** Shown while `valueText` is null. */
  emptyText: string;
  tone?: Tone;
  onPress: () => void;
}

/** A form row whose value is chosen in a sheet. */
export function OptionalValueRow({
  icon,
  title,
  valueText,
  emptyText,
  tone = 'success',
  error,
  hint,
  onPress,
}: OptionalValueRowProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        accessibilityLabel={`${title}, ${valueText ?? emptyText}`}
        trailing={
          valueText === null ? (
            <AppText tone="secondary">{emptyText}</AppText>
          ) : (
            <Badge label={valueText} tone={tone} />
          )
        }
        hasChevron={valueText === null}
        onPress={onPress}
      />
      {!!(error ?? hint) && (
        <View style={styles.message}>
          <FieldMessage error={error} hint={hint} />
        </View>
      )}
    </View>
  );
}
