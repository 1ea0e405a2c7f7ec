import type { ReactElement } from 'react';
import type { TextTone } from '../../../theme';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { CheckIndicator } from './CheckIndicator';

interface CheckboxProps extends Pick<ListRowProps, 'isStruckThrough' | 'action' | 'disabled'> {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  hint?: string;
  hintTone?: TextTone;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  hint,
  hintTone,
  ...rowProps
}: CheckboxProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      title={label}
      subtitle={hint}
      subtitleTone={hintTone}
      isChecked={isChecked}
      leading={<CheckIndicator isChecked={isChecked} isDimmed={rowProps.disabled} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
