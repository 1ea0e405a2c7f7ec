import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootStackParams } from '../../navigation/routes';
import { observeStore } from '../../redux/observeStore';
import { listLostGroupIds, selectMyMemberships } from '../../redux/session/membershipSelectors';
import { useAppStore } from '../storeHooks';

/** Closes the screens of a group when the user leaves it, is removed, or it is deleted. */
export function useLostGroupExit(navigation: NavigationContainerRef<RootStackParams>): void {
  const store = useAppStore();

  useEffect(
    () =>
      observeStore(store, selectMyMemberships, (memberships, previousMemberships) => {
        const lostGroupIds: unknown[] = listLostGroupIds(previousMemberships, memberships);
        const state = navigation.getRootState();
        if (lostGroupIds.length === 0 || !state) {
          return;
        }
        const routes = state.routes.filter(
          ({ params = {} }) => !('groupId' in params && lostGroupIds.includes(params.groupId)),
        );
        navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
      }),
    [navigation, store],
  );
}
