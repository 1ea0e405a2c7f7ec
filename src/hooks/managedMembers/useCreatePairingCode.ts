import type { Membership } from '@tallystar/domain';
import { useServices } from '../common/useServices';

/** Bypasses the outbox, which could store the code. Repeating the command is harmless. */
export function useCreatePairingCode({ groupId, userId }: Membership): () => Promise<string> {
  const { commands } = useServices();
  return async () => (await commands.runCommand('createPairingCode', { groupId, userId })).code;
}
