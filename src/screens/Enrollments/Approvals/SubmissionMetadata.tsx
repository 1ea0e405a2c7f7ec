import type { EnrollmentEvent, Submission } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useAppTheme, useStyles, type TextTone } from '../../../theme';
import { buildStyles } from './SubmissionMetadata.styles';

/** The task's history lists the older ones. */
const MAX_VISIBLE_REJECTIONS = 3;

interface SubmissionMetadataProps {
  submission: Submission;
  /** Newest first. */
  rejections: EnrollmentEvent[];
}

interface FactProps {
  icon: LucideIcon;
  tone: TextTone;
  text: string;
}

function describeSubtasks({ subtasks, hasDeadline, isLate }: Submission): string {
  const summary = subtasks.length === 1 ? 'Subtask done' : `All ${subtasks.length} subtasks done`;
  return hasDeadline && !isLate ? `${summary}, on time` : summary;
}

export function SubmissionMetadata({
  submission,
  rejections,
}: SubmissionMetadataProps): ReactElement {
  return (
    <>
      {submission.subtasks.length > 0 && (
        <Fact icon={CircleCheck} tone="primary" text={describeSubtasks(submission)} />
      )}
      {rejections.slice(0, MAX_VISIBLE_REJECTIONS).map(({ submissionNumber, reason }) => (
        <Fact
          key={submissionNumber}
          icon={Undo2}
          tone="secondary"
          text={`Sent back before: “${reason}”`}
        />
      ))}
    </>
  );
}

function Fact({ icon: Icon, tone, text }: FactProps): ReactElement {
  const { sizes, textColors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.fact}>
      <Icon size={sizes.iconSmall} color={textColors[tone]} style={styles.icon} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
