import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { Avatar, type AvatarIdentity } from '../Avatar/Avatar';
import { buildStyles } from './AvatarStack.styles';

interface AvatarStackProps {
  members: readonly AvatarIdentity[];
}

const MAX_VISIBLE_COUNT = 4;

export function AvatarStack({ members }: AvatarStackProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  if (members.length === 0) return null;
  const visibleMembers = members.slice(0, MAX_VISIBLE_COUNT);
  const hiddenCount = members.length - visibleMembers.length;
  const names = visibleMembers.map(member => member.name).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={hiddenCount > 0 ? `${names} and ${hiddenCount} more` : names}
      style={styles.stack}
    >
      {visibleMembers.map((member, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar {...member} size="small" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="caption"
          tone="secondary"
          style={styles.hiddenCount}
        >{`+${hiddenCount}`}</AppText>
      )}
    </View>
  );
}
