import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChatAnchor } from '../../../hooks/chat/useChatAnchor';
import { useStyles } from '../../../theme';
import { Badge } from '../../ui/Badge/Badge';
import { buildStyles } from './ChannelChat.styles';

export function AnchorDivider({ anchor }: { anchor: ChatAnchor }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.anchorRow}>
      <View style={styles.anchorLine} />
      {anchor.type === 'reported' ? (
        <Badge label="Reported" tone="danger" />
      ) : (
        <Badge label="New messages" tone="info" />
      )}
      <View style={styles.anchorLine} />
    </View>
  );
}
