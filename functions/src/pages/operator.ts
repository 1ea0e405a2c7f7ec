import { defineString } from 'firebase-functions/params';

/** Who runs this deployment and answers for its data. */
export interface Operator {
  name: string;
  postalAddress: string;
  contactEmail: string;
}

const OPERATOR_NAME = defineString('OPERATOR_NAME', {
  description: 'The legal name of the operator, as in the store listings',
});
const OPERATOR_POSTAL_ADDRESS = defineString('OPERATOR_POSTAL_ADDRESS', {
  description: 'The postal address of the operator, on one line',
});
const OPERATOR_CONTACT_EMAIL = defineString('OPERATOR_CONTACT_EMAIL', {
  description: 'The email address for privacy requests',
});

/** Parameters have values only while a function runs, so do not call this at module load. */
export function readOperator(): Operator {
  return {
    name: OPERATOR_NAME.value(),
    postalAddress: OPERATOR_POSTAL_ADDRESS.value(),
    contactEmail: OPERATOR_CONTACT_EMAIL.value(),
  };
}
