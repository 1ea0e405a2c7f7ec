import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc } from 'firebase/firestore';
import { getReference, runQuery } from './support/rulesEnvironment';

it('allows a signed-out client to get the requirement of a platform', () =>
  assertSucceeds(getDoc(getReference(null, 'buildRequirements/ios'))));

it('denies list', () => assertFails(runQuery('member', 'buildRequirements')));
