import { findGroupFullError, findLeaveGroupError, findManageMemberError } from './membershipRules';

const NOW = 1000;
const ENTITLEMENTS = {
  free: { active: false, expiresAt: null },
  premium: { active: true, expiresAt: NOW + 1 },
  lapsed: { active: true, expiresAt: NOW },
};

function buildGroup(plan, memberCount) {
  return { entitlement: ENTITLEMENTS[plan], memberIds: Array(memberCount).fill('user') };
}

function buildMembership(role, status = 'active') {
  return { role, status };
}

describe('findGroupFullError', () => {
  it.each([
    ['free', 4],
    ['premium', 49],
  ])('allows joining a %s group of %i', (plan, memberCount) => {
    expect(findGroupFullError(buildGroup(plan, memberCount), NOW)).toBeNull();
  });

  it.each([
    ['free', 5, 5],
    ['premium', 50, 50],
    ['lapsed', 8, 5],
  ])('rejects a %s group of %i, naming the limit of %i', (plan, memberCount, maxMembers) => {
    expect(findGroupFullError(buildGroup(plan, memberCount), NOW)).toMatchObject({
      code: 'GROUP_FULL',
      details: { maxMembers },
    });
  });
});

describe('findLeaveGroupError', () => {
  it.each(['member', 'admin'])('allows role %s', role => {
    expect(findLeaveGroupError(buildMembership(role))).toBeNull();
  });

  it('rejects the creator', () => {
    expect(findLeaveGroupError(buildMembership('creator')).code).toBe('CREATOR_MUST_TRANSFER');
  });
});

describe('findManageMemberError', () => {
  const creator = buildMembership('creator');

  it.each(['member', 'admin'])('lets the creator manage role %s', role => {
    expect(findManageMemberError(creator, buildMembership(role))).toBeNull();
  });

  it.each(['member', 'admin'])('rejects an actor with role %s', role => {
    expect(findManageMemberError(buildMembership(role), buildMembership('member')).code).toBe(
      'FORBIDDEN',
    );
  });

  it('rejects a former member as the target', () => {
    expect(findManageMemberError(creator, buildMembership('member', 'former')).code).toBe(
      'NOT_FOUND',
    );
  });

  it('rejects the creator as the target', () => {
    expect(findManageMemberError(creator, creator).code).toBe('CREATOR_MUST_TRANSFER');
  });
});
