import { act, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { buildMyMembershipsQuery } from '../../src/queries/groupQueries';
import { createTestServices, TEST_USER } from './testServices';

export const TEST_PROFILE = { ...TEST_USER, displayName: 'Maya', createdAt: 0 };

/** A null `profile` is the server's confirmation that there is none. */
export function setProfile({ database }, profile) {
  database.setQueryResult(
    { collection: 'users', documentId: TEST_USER.id },
    profile ? [profile] : [],
  );
}

/** Test services that start with `user` signed in, and in which each sign-in yields `TEST_USER`. */
export function createAccountServices(user) {
  const services = createTestServices();
  const { auth, database } = services;
  const buildSignIn = result => async () => {
    auth.setUser(TEST_USER);
    return result;
  };
  auth.setUser(user);
  auth.signInWithPassword.mockImplementation(buildSignIn());
  auth.registerWithPassword.mockImplementation(buildSignIn(TEST_USER));
  auth.signInWithMagicLink.mockImplementation(buildSignIn());
  auth.resetPassword.mockImplementation(buildSignIn());
  database.setQueryResult(buildMyMembershipsQuery(TEST_USER.id), []);
  return services;
}

/** Launches the whole app. The returned `emitUrl` opens a link while it is running. */
export async function renderApp(services, { initialUrl } = {}) {
  services.incomingLinks.emitUrl(initialUrl);

  render(<App services={services} />);
  await act(async () => {});
  return { emitUrl: url => act(async () => services.incomingLinks.emitUrl(url)) };
}
