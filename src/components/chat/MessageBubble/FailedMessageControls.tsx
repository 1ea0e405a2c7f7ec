import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeError } from '../../../errors/errorMessages';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useAppDispatch } from '../../../hooks/common/storeHooks';
import { discardWrite } from '../../../redux/writeQueue/discardWrite';
import { scheduleWrite } from '../../../redux/writeQueue/enqueueWrite';
import type { QueuedWrite } from '../../../redux/writeQueue/queuedWrite';
import { useStyles } from '../../../theme';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { buildStyles } from './MessageBubble.styles';

export function FailedMessageControls({ write }: { write: QueuedWrite }): ReactElement {
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(scheduleWrite(write)));
  const discard = useAsyncAction(() => dispatch(discardWrite(write)));
  return (
    <View style={styles.failure}>
      {write.errorCode && (
        <AppText role="alert" variant="caption" tone="danger" style={styles.failureReason}>
          {describeError({ code: write.errorCode })}
        </AppText>
      )}
      <View style={styles.failureButtons}>
        <Button label="Discard" variant="dangerOutline" size="small" onPress={discard.run} />
        <Button label="Retry" variant="tint" size="small" onPress={retry.run} />
      </View>
    </View>
  );
}
