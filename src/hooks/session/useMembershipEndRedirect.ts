import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { addAppListener, matchChange } from '../../redux/common/listenerHelpers';
import { listLostMemberships, selectMyMemberships } from '../../redux/groups/membershipSelectors';
import { selectCachedDocument } from '../../redux/queryCache/queryCacheSelectors';
import type { RootStackParams } from '../../routes/routes';
import { showToast } from '../../toast/showToast';
import { useAppDispatch } from '../common/storeHooks';

type RootContainer = NavigationContainerRef<RootStackParams>;

function closeGroupScreens(navigation: RootContainer, groupId: string): void {
  const state = navigation.getRootState();
  if (state) {
    const routes = state.routes.filter(
      ({ params = {} }) => !('groupId' in params && params.groupId === groupId),
    );
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }
}

/** Closes the screens of a group when the user leaves it, is removed, or it is deleted. */
export function useMembershipEndRedirect(navigation: RootContainer): void {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      dispatch(
        addAppListener({
          predicate: matchChange(selectMyMemberships),
          effect(_action, { getState, getOriginalState }) {
            // The session erases a lost group's cache at once, so its name comes from the previous state.
            const previousState = getOriginalState();
            const lostMemberships = listLostMemberships(
              selectMyMemberships(previousState),
              selectMyMemberships(getState()),
            );
            for (const { groupId, role } of lostMemberships) {
              closeGroupScreens(navigation, groupId);
              // A creator loses a group only by deleting it. Both deletions have their own confirmation.
              if (role !== 'creator' && navigation.getCurrentRoute()?.name !== 'DeleteAccount') {
                const group = selectCachedDocument(previousState, 'groups', groupId);
                showToast({
                  tone: 'info',
                  title: `You're no longer in ${group?.name ?? 'that group'}`,
                });
              }
            }
          },
        }),
      ),
    [dispatch, navigation],
  );
}
