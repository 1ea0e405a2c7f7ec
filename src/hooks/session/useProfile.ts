import type { User } from '@tallystar/domain';
import { useUserId } from '../common/useUserId';
import { useDocument, type DocumentState } from '../data/useDocument';

export function useProfile(): DocumentState<User> {
  return useDocument('users', useUserId() || null, null);
}
