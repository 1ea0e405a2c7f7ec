import { decodeTimeFields, encodeTimeFields } from './timeFields';

class FakeTimestamp {
  constructor(readonly milliseconds: number) {}
  toMillis() {
    return this.milliseconds;
  }
}

const createTimestamp = milliseconds => new FakeTimestamp(milliseconds);

it('encodes time fields at any depth and leaves other numbers alone', () => {
  const fields = { stars: 5, deadline: 10, closedAt: null, history: [{ at: 20 }] };

  expect(encodeTimeFields(fields, createTimestamp)).toStrictEqual({
    stars: 5,
    deadline: new FakeTimestamp(10),
    closedAt: null,
    history: [{ at: new FakeTimestamp(20) }],
  });
});

it('decodes what it encoded', () => {
  const fields = { createdAt: 1, entitlement: { active: true, expiresAt: 2 }, userIds: ['a'] };

  expect(decodeTimeFields(encodeTimeFields(fields, createTimestamp))).toEqual(fields);
});
