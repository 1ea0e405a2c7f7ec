import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';

interface PermissionSheetProps {
  isVisible: boolean;
  title: string;
  reasons: { icon: LucideIcon; title: string; text: string }[];
  isRequesting?: boolean;
  onContinue: () => void;
  onSkip: () => void;
  onClose: () => void;
}

/** Explains a permission before the system's own prompt, which iOS shows only once. */
export function PermissionSheet({
  isVisible,
  title,
  reasons,
  isRequesting,
  onContinue,
  onSkip,
  onClose,
}: PermissionSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" tone="secondary" isCentered>
            Your device will ask for permission next.
          </AppText>
          <ButtonRow isLastWide>
            <Button variant="outline" label="Not now" disabled={isRequesting} onPress={onSkip} />
            <Button label="Continue" isLoading={isRequesting} onPress={onContinue} />
          </ButtonRow>
        </>
      }
    >
      <View>
        {reasons.map(reason => (
          <ListRow
            key={reason.title}
            leading={<IconTile icon={reason.icon} />}
            title={reason.title}
            subtitle={reason.text}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
