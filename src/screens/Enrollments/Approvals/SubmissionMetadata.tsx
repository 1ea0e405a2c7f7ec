import { listRejections, type SubmittedEnrollment } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { ProofGrid } from './ProofGrid';
import { buildStyles } from './SubmissionMetadata.styles';

/** The task's history lists the older ones. */
const MAX_VISIBLE_REJECTIONS = 3;

interface SubmissionMetadataProps {
  enrollment: SubmittedEnrollment;
  forbiddenReason: string | undefined;
}

interface MetadataLineProps {
  icon: LucideIcon;
  tone: TextTone;
  text: string;
}

/** The photos and notes below a submission's row. */
export function SubmissionMetadata({
  enrollment,
  forbiddenReason,
}: SubmissionMetadataProps): ReactElement | null {
  const styles = useStyles(buildStyles);
  const { photos, subtasks } = enrollment.submission;
  const rejections = listRejections(enrollment).slice(0, MAX_VISIBLE_REJECTIONS);
  if (photos.length + subtasks.length + rejections.length === 0 && !forbiddenReason) {
    return null;
  }
  return (
    <View style={styles.metadata}>
      {photos.length > 0 && <ProofGrid groupId={enrollment.groupId} photos={photos} />}
      {subtasks.length > 0 && (
        <MetadataLine
          icon={CircleCheck}
          tone="primary"
          text={subtasks.length === 1 ? 'Subtask done' : `All ${subtasks.length} subtasks done`}
        />
      )}
      {rejections.map(({ submissionNumber, reason }) => (
        <MetadataLine
          key={submissionNumber}
          icon={Undo2}
          tone="secondary"
          text={`Sent back before: “${reason}”`}
        />
      ))}
      {!!forbiddenReason && <MetadataLine icon={Info} tone="secondary" text={forbiddenReason} />}
    </View>
  );
}

function MetadataLine({ icon: Icon, tone, text }: MetadataLineProps): ReactElement {
  const { sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.line}>
      <Icon size={sizes.iconSmall} color={textColors[tone]} style={styles.icon} />
      <AppText variant="caption" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
