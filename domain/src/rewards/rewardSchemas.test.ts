import { parseInteger } from '../common';
import { buildRewardSchema } from './rewardSchemas';

const NOW = 1000;
const FIELDS = {
  type: 'individual',
  title: 'Movie night',
  description: '',
  cost: 30,
  expiresAt: null,
  stock: null,
  isCash: false,
  cashAmount: null,
};

describe('buildRewardSchema', () => {
  it.each([
    ['title', { title: '  ' }, 'Give the reward a title.'],
    ['cost', { cost: parseInteger('abc') }, 'Enter a whole number from 1 to 100,000.'],
    ['expiresAt', { expiresAt: NOW }, 'Choose a date that has not passed.'],
    ['stock', { type: 'group', stock: 1 }, 'Only individual rewards have stock.'],
    ['cashAmount', { isCash: true }, 'Enter the cash amount.'],
    ['cashAmount', { isCash: true, cashAmount: '0' }, 'Enter an amount above 0.'],
  ])('gives the field %s a message for %j', (fieldName, fields, message) => {
    const { error } = buildRewardSchema(NOW).safeParse({ ...FIELDS, ...fields });

    expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('accepts an expiry one millisecond ahead', () => {
    expect(buildRewardSchema(NOW).safeParse({ ...FIELDS, expiresAt: NOW + 1 }).success).toBe(true);
  });
});
