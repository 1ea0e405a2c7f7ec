import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  GroupType,
  ReminderTarget,
  Reward,
  SetupStep,
  UpcomingScope,
} from '@tallystar/domain';

export type MainTabParams = {
  Today: undefined;
  Groups: undefined;
  Activity: undefined;
  Reminders: undefined;
  Profile: undefined;
};

export type GroupTabParams = {
  Tasks: undefined;
  Rewards: undefined;
  Chat: { reportedMessageId: string } | undefined;
};

/** A screen with a `groupId` parameter closes when the user loses that membership. */
export type RootStackParams = {
  MainTabs: NavigatorScreenParams<MainTabParams> | undefined;
  ComingUp: { scope: UpcomingScope } | undefined;

  GroupHome: { groupId: string; screen?: keyof GroupTabParams; params?: GroupTabParams['Chat'] };
  /** Without a `groupType` it asks for one, and then opens `step`. */
  GroupSetup: { groupId: string; step: SetupStep; groupType?: GroupType };
  Members: { groupId: string };
  MemberDetail: { groupId: string; userId: string };
  /** `isNew` is set by the form that has just added the managed member. */
  ManagedDevices: { groupId: string; userId: string; isNew?: boolean };
  ManagedTasks: { groupId: string; userId: string };
  ManagedRewards: { groupId: string; userId: string };
  GroupSettings: { groupId: string };
  Insights: { groupId: string };
  /** The work of `userId` that was due in the range. Without a user, everyone's missed work. */
  TaskResults: { groupId: string; userId?: string; firstDay: string; lastDay: string };
  Export: { groupId: string };
  /** Without a group it shows the user's own subscription. */
  Plan: { groupId?: string };

  /** `isNew` is set by the editor that has just added the task. */
  TaskDetail: { groupId: string; taskId: string; isNew?: boolean };
  SeriesList: { groupId: string };
  /**
   * `taskId` edits a task. A new task copies all of `sourceTaskId`, or only the assignment and
   * schedule of `previousTaskId`.
   */
  TaskEditor: { groupId: string; taskId?: string; sourceTaskId?: string; previousTaskId?: string };
  TaskChat: { groupId: string; taskId: string; reportedMessageId?: string };
  /** `enrollmentId` moves that submission to the top. */
  Approvals: { groupId: string; enrollmentId?: string };
  PhotoViewer: {
    groupId: string;
    photos: { storageKey: string; label: string }[];
    initialIndex: number;
  };

  RewardDetail: { groupId: string; rewardId: string };
  /** `rewardId` edits a reward, and `sourceRewardId` starts a new one as its copy. */
  RewardEditor: {
    groupId: string;
    rewardId?: string;
    sourceRewardId?: string;
    type?: Reward['type'];
  };
  StarHistory: { groupId: string; userId: string };
  MyRedemptions: { groupId: string };
  Fulfillment: { groupId: string };

  ReportedMessage: { groupId: string; messageId: string };
  /** `reminderId` edits a reminder, and a target presets a new one. */
  ReminderEditor: { reminderId?: string } & Partial<ReminderTarget>;

  FamilyBoard: undefined;
  Outbox: undefined;
  /** `userId` asks to be credited for work that arrived too late. */
  CreditRequest: { groupId: string; taskId: string; userId: string };

  Appearance: undefined;
  NotificationSettings: undefined;
  BlockedMembers: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
