import { once } from 'node:events';
import { inspect } from 'node:util';
import { createSmtpServer } from '../../../dev/mail/createSmtpServer';
import { createSmtpMailer } from '../../../functions/src/magicLinks/smtpMailer';

const onEmail = jest.fn();
const smtpServer = createSmtpServer(onEmail);

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => onEmail.mockClear());
afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

async function sendSignInEmail({ requireTls = false } = {}) {
  const mailer = createSmtpMailer(() => ({
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    requireTls,
    senderAddress: 'sign-in@example.com',
    linkPageUrl: 'https://example.com/serveLinkPage',
  }));
  await mailer.sendSignInEmail('sam@example.com', 'ABCD2345EFGH6789');
  const [recipient, email] = onEmail.mock.lastCall;
  return { recipient, ...email };
}

it('sends from the configured address to the recipient', async () => {
  expect(await sendSignInEmail()).toMatchObject({
    recipient: 'sam@example.com',
    from: { value: [{ name: 'Tallystar', address: 'sign-in@example.com' }] },
  });
});

it.each(['text', 'html'])('puts the link and the code in the %s part', async part => {
  const email = await sendSignInEmail();

  expect(email[part]).toContain('https://example.com/serveLinkPage#code=ABCD2345EFGH6789');
  expect(email[part]).toContain('ABCD-2345-EFGH-6789');
});

it('sends nothing to a server without TLS when requireTls=true', async () => {
  await expect(sendSignInEmail({ requireTls: true })).rejects.toThrow('code=ETLS');

  expect(onEmail).not.toHaveBeenCalled();
});

it("keeps the server's reply, which can quote the link and the recipient, out of its error", async () => {
  jest.spyOn(smtpServer, 'onRcptTo').mockImplementationOnce((_address, _session, sendReply) => {
    sendReply(new Error('Blocked #code=ABCD2345EFGH6789 for sam@example.com'));
  });

  const output = inspect(await sendSignInEmail().catch(error => error));

  expect(output).not.toMatch(/ABCD2345EFGH6789|sam@example.com/);
  expect(output).toContain('responseCode=550');
});
