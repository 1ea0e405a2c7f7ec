import { DomainError } from '@tallystar/domain';
import { throwHttpsError } from './callableErrors';

const convertError = error => Promise.reject(error).catch(throwHttpsError);

it('puts the code and details of a DomainError in the reply', async () => {
  const error = new DomainError('EXCEEDS_REMAINING_COST', 'stars=20', { remainingCost: 10 });

  await expect(convertError(error)).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { code: 'EXCEEDS_REMAINING_COST', remainingCost: 10 },
  });
});

it('maps an aborted transaction to TRANSACTION_ABORTED', async () => {
  const error = Object.assign(new Error('lock timeout'), { code: 10 });

  await expect(convertError(error)).rejects.toMatchObject({
    details: { code: 'TRANSACTION_ABORTED' },
  });
});

it('leaves an unexpected error without a code', async () => {
  const error = new TypeError('unexpected');

  await expect(convertError(error)).rejects.toBe(error);
});
