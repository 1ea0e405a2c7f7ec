import type { Operator } from '../../functions/src/pages/operator';

export const FAKE_OPERATOR: Operator = {
  name: 'Example Apps Ltd',
  postalAddress: '1 Example Street, Exampletown',
  contactEmail: 'privacy@tallystar.test',
};
