import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { Button, type ButtonProps } from '../../ui/Button/Button';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../ui/TapGuard/TapGuard';

/** A button that replaces another control, and ignores the second tap of a double tap on that one. */
export function GuardedButton(props: ButtonProps): ReactElement {
  const isNew = useHasRecentlyChanged(props.label, TAP_GUARD_DURATION_MS, { includesMount: true });
  return (
    <View>
      <Button {...props} />
      <TapGuard isActive={isNew} />
    </View>
  );
}
