import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsOnline } from '../../../hooks/common/useConnectivity';

export function IndividualRewardsHeading({ groupId }: { groupId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <SectionTitle
        title="Just for you"
        trailing={
          <Button
            variant="text"
            label="My redemptions"
            onPress={() => navigation.navigate('MyRedemptions', { groupId })}
          />
        }
      />
      {!isOnline && <FieldMessage hint="You're offline. Reconnect to redeem." />}
    </>
  );
}
