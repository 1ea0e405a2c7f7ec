import { buildGroup } from '../../../tests/support/buildGroup';
import { DAY_MS } from '../common';
import { hasAnyMemberJoined, isGroupSetupOffered } from './groupSetup';

describe('isGroupSetupOffered', () => {
  const group = buildGroup({ creatorId: 'creator', adminIds: ['creator', 'admin'], createdAt: 0 });

  it.each([
    { userId: 'creator', ageInDays: 13, expected: true },
    { userId: 'creator', ageInDays: 14, expected: false },
    { userId: 'admin', ageInDays: 0, expected: false },
  ])('is $expected for the $userId after $ageInDays days', ({ userId, ageInDays, expected }) => {
    expect(isGroupSetupOffered(group, userId, ageInDays * DAY_MS)).toBe(expected);
  });
});

describe('hasAnyMemberJoined', () => {
  it('is false while the creator has always been alone', () => {
    expect(hasAnyMemberJoined(buildGroup({ memberIds: ['creator'], nextColorIndex: 1 }))).toBe(
      false,
    );
  });

  it('stays true after the only other member has left', () => {
    expect(hasAnyMemberJoined(buildGroup({ memberIds: ['creator'], nextColorIndex: 2 }))).toBe(
      true,
    );
  });
});
