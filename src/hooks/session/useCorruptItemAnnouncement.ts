import { useEffect } from 'react';
import { showToast } from '../../components/Toast/showToast';
import { formatCount } from '../../format';
import { selectCorruptItemCount } from '../../redux/slices/sessionSlice';
import { useAppSelector } from '../storeHooks';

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
