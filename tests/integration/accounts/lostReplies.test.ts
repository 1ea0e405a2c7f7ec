import { openMagicLinks } from '../../../functions/src/magicLinks/magicLinkDocuments';
import { createEmailAddress } from './accountFixtures';
import {
  backend,
  createClient,
  dropReplies,
  getReportedUser,
  requestCode,
} from './authServiceFixtures';

let service, email, code;

beforeEach(async () => {
  ({ service } = createClient());
  email = createEmailAddress();
  code = await requestCode(email);
});

it('issues one code when the reply of sendMagicLink is lost', async () => {
  const recipient = createEmailAddress();
  dropReplies('sendMagicLink');

  await service.sendMagicLink(recipient, 'signIn');

  const { docs } = await openMagicLinks(backend.database).where('email', '==', recipient).get();
  expect(docs).toHaveLength(1);
});

it.each(['verifyMagicLink', 'signInWithCustomToken'])(
  'signs in with a code when the reply of %s is lost',
  async endpointName => {
    dropReplies(endpointName);

    await service.signInWithMagicLink(code);

    expect(await getReportedUser(service)).toMatchObject({ email });
  },
);

it('accepts the same code from the user after every attempt has lost its reply', async () => {
  dropReplies('verifyMagicLink', 3);
  await expect(service.signInWithMagicLink(code)).rejects.toMatchObject({ code: 'UNREACHABLE' });

  await service.signInWithMagicLink(code);

  expect(await getReportedUser(service)).toMatchObject({ email });
});

it('rejects the code on the same device after its sign-in', async () => {
  await service.signInWithMagicLink(code);
  await service.signOut();

  await expect(service.signInWithMagicLink(code)).rejects.toMatchObject({
    code: 'MAGIC_LINK_USED',
  });
});
