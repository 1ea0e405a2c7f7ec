import { useEffect } from 'react';
import { formatCount } from '../../format';
import { selectCorruptItemCount } from '../../redux/session/sessionSlice';
import { showToast } from '../../toast/showToast';
import { useAppSelector } from '../common/storeHooks';

export function useCorruptItemAnnouncement(): void {
  const corruptItemCount = useAppSelector(selectCorruptItemCount);

  useEffect(() => {
    if (corruptItemCount > 0) {
      showToast({
        tone: 'danger',
        title: `${formatCount(corruptItemCount, 'unsent item')} couldn't be recovered`,
        message: 'Check your latest messages, ticks and star history.',
      });
    }
  }, [corruptItemCount]);
}
