import type { Redemption } from '@tallystar/domain';
import { useUserId } from '../../../hooks/common/useUserId';
import { useDocument } from '../../../hooks/data/useDocument';
import { useMembers } from '../../../hooks/groups/useMembers';

/**
 * A message once another admin has settled the redemption. The server's error would come too
 * late, since an admin pays out the reward before confirming it.
 */
export function useSettlementConflict({ id, groupId }: Redemption): string | null {
  const userId = useUserId();
  const { getMember } = useMembers(groupId);
  const redemption = useDocument('redemptions', id, groupId).document;

  return redemption?.settledBy && redemption.settledBy !== userId
    ? `${getMember(redemption.settledBy).name} has already ${redemption.state} this.`
    : null;
}
