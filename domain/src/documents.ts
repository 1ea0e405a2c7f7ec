import type { User } from './accounts';
import type { BuildRequirement } from './appUpdates';
import type { Message, ReadMarks } from './chat';
import type { Enrollment, SubtaskProgress } from './enrollments';
import type { Group, InviteCode, Membership } from './groups';
import type { LedgerEntry } from './ledger';
import type { ProofPhoto } from './media';
import type { UserNotification } from './notifications';
import type { Entitlement } from './plans';
import type { CalendarExport, Reminder } from './reminders';
import type { Contribution, Redemption, Reward } from './rewards';
import type { TaskSeries } from './series';
import type { MemberStatistics } from './statistics';
import type { Task } from './tasks';

/** The document type of each collection that the app reads. */
export interface Documents {
  users: User;
  entitlements: Entitlement;
  groups: Group;
  inviteCodes: InviteCode;
  memberships: Membership;
  tasks: Task;
  taskSeries: TaskSeries;
  enrollments: Enrollment;
  progress: SubtaskProgress;
  proofPhotos: ProofPhoto;
  rewards: Reward;
  contributions: Contribution;
  redemptions: Redemption;
  ledger: LedgerEntry;
  memberStatistics: MemberStatistics;
  messages: Message;
  readMarks: ReadMarks;
  reminders: Reminder;
  calendarExports: CalendarExport;
  notifications: UserNotification;
  buildRequirements: BuildRequirement;
}

export type CollectionName = keyof Documents;
