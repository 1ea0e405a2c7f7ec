import { buildMembership } from '../../../tests/support/buildMembership';
import { findAdjustBalanceError } from './ledgerRules';

it.each([
  [['admin'], undefined],
  [['admin', 'otherAdmin'], 'SELF_APPROVAL'],
])(
  "with admins %j, answers an adjustment of an admin's own balance with %s",
  (adminIds, expectedCode) => {
    const membership = buildMembership({ userId: 'admin' });

    expect(findAdjustBalanceError(membership, 5, 'admin', { adminIds })?.code).toBe(expectedCode);
  },
);
