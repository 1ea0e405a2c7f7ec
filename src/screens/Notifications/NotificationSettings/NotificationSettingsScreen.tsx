import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { NotificationAccessNotice } from '../../../components/notifications/NotificationAccess/NotificationAccessNotice';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useOfflineReason } from '../../../hooks/common/useConnectivity';
import { useProfile } from '../../../hooks/session/useProfile';
import type { RootScreenProps } from '../../../routes/routes';
import { CategorySwitch, type CategoryDescription } from './CategorySwitch';
import { DefaultReminderSection } from './DefaultReminderSection';
import { QuietHoursSection } from './QuietHoursSection';

const CATEGORIES: CategoryDescription[] = [
  {
    category: 'approvals',
    icon: ClipboardCheck,
    title: 'Approvals',
    subtitle: 'Submissions and decisions',
  },
  { category: 'tasks', icon: ListChecks, title: 'Tasks', subtitle: "Changes to tasks you're in" },
  {
    category: 'rewards',
    icon: Gift,
    title: 'Rewards',
    subtitle: 'Funded, fulfilled or refunded',
  },
  {
    category: 'members',
    icon: Users,
    title: 'Members',
    subtitle: 'Joins, roles and reports',
  },
  { category: 'chat', icon: MessageCircle, title: 'Chat', subtitle: 'While the app is closed' },
];

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>): ReactElement {
  const { document: profile, ...profileState } = useProfile();
  const offlineReason = useOfflineReason();

  return (
    <Screen header={<ScreenHeader title="Notifications" onBack={navigation.goBack} />}>
      <FormScrollView>
        <NotificationAccessNotice />
        {offlineReason && <FieldMessage hint={offlineReason} />}
        {profile ? (
          <>
            <DefaultReminderSection />
            <QuietHoursSection />
            <SectionTitle title="Tell me about" variant="overline" />
            <ListCard>
              {CATEGORIES.map(description => (
                <CategorySwitch
                  key={description.category}
                  {...description}
                  isMuted={profile.mutedCategories?.includes(description.category) ?? false}
                />
              ))}
            </ListCard>
            <FieldMessage hint="Whatever you turn off still appears in Activity or its chat." />
          </>
        ) : (
          <LoadFallback state={profileState} />
        )}
        <Notice
          title="When Tallystar is closed"
          text="Reminders still ring on time. Your device decides when Tallystar may check for activity and chat, so those can come hours late. It may not check at all while it saves battery, or after you force-quit the app."
        />
      </FormScrollView>
    </Screen>
  );
}
