import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReminderTarget, Reward } from '@tallystar/domain';

export type MainTabParams = {
  Groups: undefined;
  Activity: undefined;
  Reminders: undefined;
  Profile: undefined;
};

export type GroupTabParams = {
  Tasks: undefined;
  Rewards: undefined;
  Chat: undefined;
};

/** A screen with a `groupId` parameter closes when the user loses that membership. */
export type RootStackParams = {
  MainTabs: NavigatorScreenParams<MainTabParams> | undefined;

  GroupHome: { groupId: string; screen?: keyof GroupTabParams };
  Members: { groupId: string };
  GroupSettings: { groupId: string };
  /** Without a group it shows the user's own subscription. */
  Plan: { groupId?: string };

  TaskDetail: { groupId: string; taskId: string };
  /** `taskId` edits a task, and `sourceTaskId` starts a new one as its copy. */
  TaskEditor: { groupId: string; taskId?: string; sourceTaskId?: string };
  TaskChat: { groupId: string; taskId: string };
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
