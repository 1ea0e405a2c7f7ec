import { createFakeBillingService } from '../../../dev/fakes/fakeBillingService';
import { createUser, runCommand } from '../support/testBackend';
import { YESTERDAY } from '../support/times';
import { PERIOD_END } from './support/billingPeriods';

async function createSignedInBilling() {
  const userId = await createUser();
  return createFakeBillingService({ runCommand: (name, input) => runCommand(userId, name, input) });
}

it.each([
  ['active=false', { active: false, expiresAt: PERIOD_END }],
  ['a past expiry', { active: true, expiresAt: YESTERDAY }],
])('ends a purchased subscription when set to %s', async (_, status) => {
  const billing = await createSignedInBilling();
  await billing.purchase();

  await billing.setEntitlement(status);

  expect(await billing.getEntitlement()).toMatchObject({ active: false });
});

it('accepts the same token from two users', async () => {
  const status = { active: true, expiresAt: PERIOD_END };
  const firstBilling = await createSignedInBilling();
  const secondBilling = await createSignedInBilling();

  await firstBilling.setEntitlement(status);
  await secondBilling.setEntitlement(status);

  expect(await firstBilling.getEntitlement()).toEqual(status);
  expect(await secondBilling.getEntitlement()).toEqual(status);
});

it.each(['cancelled', 'pending'])('applies the outcome %s to one purchase', async outcome => {
  const billing = await createSignedInBilling();

  billing.setNextPurchaseOutcome(outcome);

  expect([await billing.purchase(), await billing.purchase()]).toEqual([outcome, 'purchased']);
});
