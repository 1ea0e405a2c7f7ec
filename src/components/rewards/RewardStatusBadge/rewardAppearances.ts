import type { RewardStatus } from '@tallystar/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageX from 'lucide-react-native/icons/package-x';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../../theme';

interface RewardAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** Whether the reward is greyed out. */
  isDimmed: boolean;
}

export const REWARD_APPEARANCES: Record<RewardStatus, RewardAppearance> = {
  available: { label: 'Available', tone: 'success', icon: Gift, isDimmed: false },
  soldOut: { label: 'Sold out', tone: 'danger', icon: PackageX, isDimmed: false },
  funded: { label: 'Funded', tone: 'warning', icon: PartyPopper, isDimmed: false },
  fulfilled: { label: 'Fulfilled', tone: 'success', icon: CircleCheck, isDimmed: false },
  expired: { label: 'Expired', tone: 'neutral', icon: CalendarX, isDimmed: true },
  refundPending: { label: 'Refund on the way', tone: 'warning', icon: Hourglass, isDimmed: true },
  refunded: { label: 'Refunded', tone: 'info', icon: Undo2, isDimmed: true },
  archived: { label: 'Archived', tone: 'neutral', icon: Archive, isDimmed: true },
};
