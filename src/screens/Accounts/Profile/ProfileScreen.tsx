import { useIsFocused } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/common/Screen/Screen';
import { PinRow } from '../../../components/family/PinRow/PinRow';
import { SwitchAccountRow } from '../../../components/family/SwitchAccountRow/SwitchAccountRow';
import { OutboxRow } from '../../../components/outbox/OutboxRow/OutboxRow';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { formatCount } from '../../../format';
import { ACCENT_LABELS, APPEARANCE_MODE_LABELS } from '../../../format/appearanceLabels';
import { useHasKnownPassword } from '../../../hooks/accounts/useHasKnownPassword';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useServices } from '../../../hooks/common/useServices';
import { useProfile } from '../../../hooks/session/useProfile';
import { selectAppearance } from '../../../redux/appearance/appearanceSlice';
import { useStyles } from '../../../theme';
import { EditAvatarButton } from './EditAvatarButton';
import { EditNameButton } from './EditNameButton';
import { ExternalLinkRow } from './ExternalLinkRow';
import { buildStyles } from './ProfileScreen.styles';
import { ProfileSummary } from './ProfileSummary';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRow } from './SubscriptionRow';
import { VerifyEmailNotice } from './VerifyEmailNotice';

function RowSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionTitle variant="overline" title={title} style={useStyles(buildStyles).sectionTitle} />
      <ListCard>{children}</ListCard>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const contentStyle = useListContentStyle({ hasTabBar: true });
  const navigation = useAppNavigation();
  const isManaged = useIsManaged();
  const { links } = useServices();
  const { document: profile } = useProfile();
  const { mode, accent } = useAppSelector(selectAppearance);
  const hasKnownPassword = useHasKnownPassword(useIsFocused());
  const blockedCount = profile?.blockedUserIds?.length ?? 0;

  return (
    <Screen
      header={
        <HeroBar
          title="Profile"
          actions={
            profile && (
              <>
                <EditAvatarButton />
                {!isManaged && <EditNameButton displayName={profile.displayName} />}
              </>
            )
          }
        />
      }
    >
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <ProfileSummary displayName={profile?.displayName} />
        <VerifyEmailNotice />
        {!isManaged && (
          <RowSection title="Plan">
            <SubscriptionRow onPress={() => navigation.navigate('Plan', {})} />
          </RowSection>
        )}
        <RowSection title="This device">
          <SwitchAccountRow />
          <PinRow />
        </RowSection>
        <RowSection title="Settings">
          <ListRow
            leading={<IconTile icon={Palette} />}
            title="Appearance"
            subtitle={`${APPEARANCE_MODE_LABELS[mode]} · ${ACCENT_LABELS[accent]}`}
            hasChevron
            onPress={() => navigation.navigate('Appearance')}
          />
          <ListRow
            leading={<IconTile icon={Bell} />}
            title="Notifications"
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            leading={<IconTile icon={Ban} />}
            title="Blocked members"
            subtitle={blockedCount > 0 ? formatCount(blockedCount, 'person', 'people') : undefined}
            hasChevron
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </RowSection>
        <RowSection title="Account">
          <OutboxRow />
          {!isManaged && (
            <ListRow
              leading={<IconTile icon={KeyRound} tone="neutral" />}
              title={hasKnownPassword ? 'Change password' : 'Set a password'}
              hasChevron
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <SignOutRow />
          {!isManaged && (
            <ListRow
              leading={<IconTile icon={Trash} tone="danger" />}
              title="Delete account"
              titleTone="danger"
              hasChevron
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </RowSection>
        {!isManaged && (
          <RowSection title="About Tallystar">
            <ExternalLinkRow icon={LifeBuoy} title="Support" url={links.supportUrl} />
            <ExternalLinkRow icon={FileText} title="Terms of use" url={links.termsUrl} />
            <ExternalLinkRow icon={ShieldCheck} title="Privacy policy" url={links.privacyUrl} />
          </RowSection>
        )}
      </ScrollView>
    </Screen>
  );
}
