import { openSession } from '../../src/redux/openSession';
import { TEST_USER } from './testServices';

const openSessions = [];

afterEach(() => openSessions.splice(0).forEach(session => session.close()));

/** Opens a real session over `services`, and closes it after the test. */
export async function openTestSession(services, user = TEST_USER) {
  const session = await openSession(services, user);
  openSessions.push(session);
  return session;
}
