import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { FieldMessage } from '../../components/FieldMessage/FieldMessage';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { useIsOnline } from '../../hooks/session/useConnectivity';
import { useAppNavigation } from '../../hooks/useAppNavigation';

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
