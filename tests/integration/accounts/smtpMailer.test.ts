import { once } from 'node:events';
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { createSmtpServer } from '../../../dev/mail/createSmtpServer';
import { createSmtpMailer } from '../../../functions/src/magicLinks/smtpMailer';

jest.mock('firebase-functions/logger');

const TIMEOUT_MS = 1500;

const onEmail = jest.fn();
const smtpServer = createSmtpServer(onEmail);

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => onEmail.mockClear());
afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

async function sendCodeEmail({ requireTls = false, purpose = 'signIn', timeoutMs } = {}) {
  const mailer = createSmtpMailer(
    () => ({
      smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      requireTls,
      senderAddress: 'sign-in@example.com',
      linkPageUrl: 'https://example.com',
    }),
    timeoutMs,
  );
  await mailer.sendCodeEmail('sam@example.com', 'ABCD2345EFGH6789', purpose);
  const [recipient, email] = onEmail.mock.lastCall;
  return { recipient, ...email };
}

it('sends from the configured address to the recipient', async () => {
  expect(await sendCodeEmail()).toMatchObject({
    recipient: 'sam@example.com',
    from: { value: [{ name: 'Tallystar', address: 'sign-in@example.com' }] },
  });
});

it.each(['text', 'html'])('puts the link and the code in the %s part', async part => {
  const email = await sendCodeEmail();

  expect(email[part]).toContain('https://example.com/sign-in#code=ABCD2345EFGH6789');
  expect(email[part]).toContain('ABCD-2345-EFGH-6789');
});

it('sends nothing to a server without TLS when requireTls=true', async () => {
  await expect(sendCodeEmail({ requireTls: true })).rejects.toThrow('code=ETLS');

  expect(onEmail).not.toHaveBeenCalled();
});

it("keeps the server's reply, which can quote the link and the recipient, out of its error", async () => {
  jest.spyOn(smtpServer, 'onRcptTo').mockImplementationOnce((_address, _session, sendReply) => {
    sendReply(new Error('Blocked #code=ABCD2345EFGH6789 for sam@example.com'));
  });

  const output = inspect(await sendCodeEmail().catch(error => error));

  expect(output).not.toMatch(/ABCD2345EFGH6789|sam@example.com/);
  expect(output).toContain('responseCode=550');
});

it('sends the code of an account deletion without a link', async () => {
  const { text } = await sendCodeEmail({ purpose: 'deleteAccount' });

  expect(text).toContain('ABCD-2345-EFGH-6789');
  expect(text).not.toContain('https://');
});

it.each([
  ['rejects the connection', (_session, sendReply) => sendReply(new Error('Try again later'))],
  ['never answers', () => {}],
])('logs an error and rejects with MAIL_UNAVAILABLE when the server %s', async (_, onConnect) => {
  jest.spyOn(smtpServer, 'onConnect').mockImplementationOnce(onConnect);

  const error = await sendCodeEmail({ timeoutMs: TIMEOUT_MS }).catch(reason => reason);

  expect(error.code).toBe('MAIL_UNAVAILABLE');
  expect(logger.error).toHaveBeenLastCalledWith(error.message);
});

it('waits for a server that answers late', async () => {
  jest
    .spyOn(smtpServer, 'onConnect')
    .mockImplementationOnce((_session, sendReply) => setTimeout(sendReply, 1000));

  expect(await sendCodeEmail()).toMatchObject({ recipient: 'sam@example.com' });
});
