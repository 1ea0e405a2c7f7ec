import type { User } from '@tallystar/domain';
import { useDocument, type DocumentState } from '../data/useDocument';
import { useUserId } from '../common/useUserId';

export function useProfile(): DocumentState<User> {
  return useDocument('users', useUserId() || null, null);
}
