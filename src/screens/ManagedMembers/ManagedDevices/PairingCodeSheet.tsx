import { buildAppLink, formatCode, type Membership } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/ui/AppText/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { Button } from '../../../components/ui/Button/Button';
import { Notice } from '../../../components/ui/Notice/Notice';
import { QrCode } from '../../../components/ui/QrCode/QrCode';
import { formatClockTime } from '../../../format';
import { useNow } from '../../../hooks/common/useNow';
import { useServices } from '../../../hooks/common/useServices';
import { useStyles } from '../../../theme';
import { buildStyles } from './ManagedDevices.styles';

export interface IssuedCode {
  code: string;
  expiresAt: number;
}

interface PairingCodeSheetProps extends IssuedCode {
  member: Membership;
  onClose(): void;
}

/** Shows `code` until a device pairs or the code expires. Open while mounted. */
export function PairingCodeSheet({
  code,
  expiresAt,
  member,
  onClose,
}: PairingCodeSheetProps): ReactElement {
  const { displayName, pairingTimes = [] } = member;
  const styles = useStyles(buildStyles);
  const { links } = useServices();
  const now = useNow();
  const [initialPairingTimes] = useState(pairingTimes);

  function renderContent(): ReactElement {
    if (pairingTimes.some(time => !initialPairingTimes.includes(time))) {
      return (
        <Notice
          tone="success"
          title="Paired!"
          text={`${displayName} is signed in on the other device.`}
        />
      );
    }
    if (now >= expiresAt) {
      return (
        <Notice
          tone="warning"
          title="This code has expired"
          text="Close this, and tap “Show pairing code” for a new one."
        />
      );
    }
    return (
      <>
        <QrCode
          value={buildAppLink(links.appLinkBaseUrl, { type: 'pairing', code })}
          label="QR code of the pairing code"
        />
        <View style={styles.codeBlock}>
          <AppText
            selectable
            aria-label={[...code].join(' ')}
            variant="title"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.code}
          >
            {formatCode(code)}
          </AppText>
          <AppText variant="caption" tone="secondary" isCentered>
            {`Works once, until ${formatClockTime(expiresAt)}`}
          </AppText>
        </View>
        <AppText tone="secondary" isCentered>
          {`Scan it with ${displayName}'s device, or open Tallystar there and tap “I have a code”.`}
        </AppText>
      </>
    );
  }

  return (
    <BottomSheet
      isVisible
      title="Pairing code"
      footer={<Button label="Done" variant="tint" onPress={onClose} />}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
