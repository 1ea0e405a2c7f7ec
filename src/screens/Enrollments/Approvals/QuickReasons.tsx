import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/ui/Chip/Chip';
import { useStyles } from '../../../theme';
import { buildStyles } from './QuickReasons.styles';

const WORK_REASONS = ['Not finished', 'Missed a spot'];
const PHOTO_REASONS = ['Photo is unclear', 'Wrong photo'];
const NO_PHOTO_REASONS = ['Please add a photo'];

interface QuickReasonsProps {
  reason: string;
  hasPhotos: boolean;
  onChange(reason: string): void;
}

/** Each chip adds or removes its own line of `reason`, so typed text is never replaced. */
export function QuickReasons({ reason, hasPhotos, onChange }: QuickReasonsProps): ReactElement {
  const styles = useStyles(buildStyles);
  const lines = reason.split('\n');

  function toggleLine(line: string): void {
    const nextLines = lines.includes(line) ? lines.filter(text => text !== line) : [...lines, line];
    onChange(nextLines.join('\n').trim());
  }

  return (
    <View style={styles.chips}>
      {[...WORK_REASONS, ...(hasPhotos ? PHOTO_REASONS : NO_PHOTO_REASONS)].map(line => (
        <Chip
          key={line}
          role="checkbox"
          label={line}
          isOutlined
          isSelected={lines.includes(line)}
          onPress={() => toggleLine(line)}
        />
      ))}
    </View>
  );
}
