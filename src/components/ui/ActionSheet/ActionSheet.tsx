import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { DividedList } from '../DividedList/DividedList';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  /** Disables the action, and replaces its description. */
  disabledReason?: string;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the selected action. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <DividedList>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.disabledReason ?? action.description}
            titleTone={action.isDestructive ? 'danger' : 'default'}
            leading={
              <IconTile
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'success'}
                isDimmed={!!action.disabledReason}
              />
            }
            disabled={!!action.disabledReason}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
