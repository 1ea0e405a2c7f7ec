/** What the holder of an invite code learns about its group before joining. */
export interface InvitationPreview {
  groupId: string;
  groupName: string;
  emoji: string;
  creatorName: string;
  memberCount: number;
}
