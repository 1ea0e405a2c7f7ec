import { GrpcStatus } from 'firebase-admin/firestore';
import { database } from '../support/testBackend';

function runTransactionFailingOnce(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return database.firestore.runTransaction(
    jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed'),
  );
}

it('restarts a transaction that the emulator has closed', async () => {
  expect(await runTransactionFailingOnce('Transaction is invalid or closed.')).toBe('committed');
});

it('does not restart a transaction after another invalid argument', async () => {
  await expect(runTransactionFailingOnce('Invalid path.')).rejects.toThrow('Invalid path.');
});
