import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tallystar/domain';
import {
  backend,
  closeApp,
  expect,
  getVisibleText,
  openScreen,
  setOffline,
  test,
} from './support/fixtures';
import { getButton, getField } from './support/interactions';

/** A task channel that Maya (`creatorId`) and Leo (`memberId`) share. */
async function createChannel() {
  const group = await backend.createTestGroup();
  return {
    ...group,
    memberId: await backend.addMember(group),
    taskId: await backend.addTask(group),
  };
}

async function openChat(page, { groupId, taskId }) {
  await openScreen(page, 'TaskChat', { groupId, taskId });
  await expect(page.getByRole('heading', { name: 'Clean the kitchen' })).toBeVisible();
  return page;
}

function buildTexts(firstNumber, lastNumber) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `Text ${firstNumber + index}`,
  );
}

/** Stores `texts` as Maya's messages, in one commit. */
async function storeMessages(
  { groupId, taskId, creatorId },
  texts,
  firstSentAt = Date.now() - HOUR_MS,
) {
  const { messages } = backend.database;
  const batch = messages.firestore.batch();
  texts.forEach((text, index) =>
    batch.set(messages.doc(randomUUID()), {
      groupId,
      channelType: 'task',
      channelId: taskId,
      senderId: creatorId,
      text,
      imageKey: null,
      sentAt: firstSentAt + index,
    }),
  );
  await batch.commit();
}

async function submitText(page, text) {
  const input = getField(page, 'Message');
  await input.fill(text);
  await getButton(page, 'Send').click();
  await expect(input).toHaveValue('');
}

function getMessage(page, text) {
  return getVisibleText(page, text, { exact: true });
}

/** The rows on screen, from top to bottom. Recycled rows are in the document in any order. */
function listVisibleRows(page) {
  // `evaluateAll` queries and measures in two steps, and a row unmounted between them has y = 0.
  return page.getByTestId('message-list').evaluate(list =>
    [...list.querySelectorAll('[data-testid="message"]')]
      .map(element => ({
        text: element.ariaLabel.match(/: (.*), /)[1],
        y: element.getBoundingClientRect().y,
      }))
      .filter(({ y }) => y >= 0 && y < window.innerHeight)
      .sort((first, second) => first.y - second.y),
  );
}

async function listVisibleTexts(page) {
  return (await listVisibleRows(page)).map(({ text }) => text);
}

function scrollListUp(page, distance) {
  return page
    .getByTestId('message-list')
    .evaluate((list, pixels) => (list.scrollTop -= pixels), distance);
}

/** Scrolls up until `oldestText` is on screen. Returns every text that was seen, oldest first. */
async function collectTextsUpTo(page, oldestText) {
  let texts = [];
  await expect(async () => {
    const rows = await listVisibleRows(page);
    texts = [...rows.map(({ text }) => text).filter(text => !texts.includes(text)), ...texts];
    // The top row stays on screen, so a slow render cannot make the scroll skip a row.
    await scrollListUp(page, page.viewportSize().height * 0.7 - rows[0].y);
    expect(texts[0]).toBe(oldestText);
  }).toPass({ intervals: [150] });
  return texts;
}

test('acceptance 12: two messages sent offline arrive in order after reconnecting', async ({
  openApp,
}) => {
  const channel = await createChannel();
  const senderPage = await openChat(await openApp(channel.memberId), channel);
  const readerPage = await openChat(await openApp(channel.creatorId), channel);
  await expect(getVisibleText(readerPage, 'No messages yet')).toBeVisible();
  await setOffline(senderPage, true);
  await submitText(senderPage, 'First');
  await submitText(senderPage, 'Second');
  await expect(getVisibleText(senderPage, 'Offline · 2 messages will send later')).toBeVisible();

  await setOffline(senderPage, false);

  await expect.poll(() => listVisibleTexts(readerPage)).toEqual(['First', 'Second']);
});

test('60 messages and a sent one page back as 61 in order after a restart', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, buildTexts(1, 60));
  const page = await openChat(await openApp(channel.memberId), channel);
  await submitText(page, 'Text 61');
  await expect(page.getByLabel(/^You: Text 61, \d/)).toBeInViewport();

  await page.reload();
  await openChat(page, channel);

  await expect(getMessage(page, 'Text 61')).toBeInViewport();
  expect(await collectTextsUpTo(page, 'Text 1')).toEqual(buildTexts(1, 61));
});

test('paging leaves no gap after 120 messages arrive while offline', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, buildTexts(1, 10));
  const page = await openChat(await openApp(channel.memberId), channel);
  await expect(getMessage(page, 'Text 10')).toBeInViewport();
  await setOffline(page, true);
  await storeMessages(channel, buildTexts(11, 130));

  await setOffline(page, false);

  await expect(getMessage(page, 'Text 130')).toBeInViewport();
  expect(await collectTextsUpTo(page, 'Text 1')).toEqual(buildTexts(1, 130));
});

test('an older page does not move the visible messages', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, buildTexts(1, 80));
  const page = await openChat(await openApp(channel.memberId), channel);
  await expect(getMessage(page, 'Text 80')).toBeInViewport();
  const pausedRoutes = [];
  await page.route('**/Listen/channel?*', route => pausedRoutes.push(route));
  await collectTextsUpTo(page, 'Text 31');
  await scrollListUp(page, 2000);
  await expect(page.getByRole('button', { name: 'Show older' })).toBeInViewport({ ratio: 1 });
  const expectedBox = await getMessage(page, 'Text 33').boundingBox();

  await Promise.all(pausedRoutes.map(route => route.continue()));
  await page.unrouteAll();

  await expect(getMessage(page, 'Text 30')).toBeVisible();
  await expect.poll(() => getMessage(page, 'Text 33').boundingBox()).toEqual(expectedBox);
});

test('a message whose acknowledgement is lost is stored once and shown as sent', async ({
  openApp,
}) => {
  const channel = await createChannel();
  const page = await openChat(await openApp(channel.memberId), channel);
  let commitCount = 0;
  await page.route('**/documents:commit*', async route => {
    if (route.request().postData()?.includes('On it!') && ++commitCount === 1) {
      await route.fetch();
      await route.abort();
    } else {
      await route.continue();
    }
  });
  // The denied retry reads the message to learn that it is stored.
  const retryCompletion = page.waitForResponse('**/documents:batchGet*');

  await submitText(page, 'On it!');
  await retryCompletion;

  await expect(page.getByTestId('message')).toHaveAccessibleName(/^You: On it!, \d/);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/outbox');
  expect(await backend.listDocuments('messages', { channelId: channel.taskId })).toHaveLength(1);
});

test('a chat opens at its first unread message', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, buildTexts(1, 120), Date.now());
  const page = await openApp(channel.memberId);
  await openScreen(page, 'GroupHome', { groupId: channel.groupId, screen: 'Chat' });

  await getButton(page, 'Clean the kitchen chat, 120 new').click();

  await expect(getMessage(page, 'New messages')).toBeInViewport();
  await expect(getMessage(page, 'Text 1')).toBeInViewport();
});

test('messages that were read on one device are read on another', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, ['First', 'Second'], Date.now());
  const firstPage = await openChat(await openApp(channel.memberId), channel);
  await expect
    .poll(() => backend.listDocuments('readMarks', { userId: channel.memberId }))
    .toHaveLength(1);
  await closeApp(firstPage);
  await storeMessages(channel, ['Third'], Date.now());

  const secondPage = await openApp(channel.memberId);
  await openScreen(secondPage, 'GroupHome', { groupId: channel.groupId, screen: 'Chat' });

  await expect(getButton(secondPage, 'Clean the kitchen chat, 1 new')).toBeVisible();
});

test('a report opens the chat at the reported message', async ({ openApp }) => {
  const channel = await createChannel();
  await storeMessages(channel, buildTexts(1, 120));
  const [message] = await backend.listDocuments('messages', {
    channelId: channel.taskId,
    text: 'Text 30',
  });
  const page = await openApp(channel.creatorId);
  await openScreen(page, 'ReportedMessage', { groupId: channel.groupId, messageId: message.id });

  await getButton(page, 'Open the chat').click();

  await expect(page.getByLabel(/^You: Text 30,/)).toBeInViewport();
});
