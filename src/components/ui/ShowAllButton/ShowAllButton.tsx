import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../Button/Button';

interface ShowAllButtonProps extends Pick<ButtonProps, 'variant'> {
  rowCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** Expands or collapses the list above it. */
export function ShowAllButton({
  rowCount,
  isExpanded,
  variant = 'text',
  onChange,
}: ShowAllButtonProps): ReactElement {
  return (
    <Button
      variant={variant}
      size="small"
      label={isExpanded ? 'Show fewer' : `Show all ${rowCount}`}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
