import { useProfile } from '../session/useProfile';

const NO_USER_IDS: string[] = [];

export function useBlockedUserIds(): string[] {
  return useProfile().document?.blockedUserIds ?? NO_USER_IDS;
}
