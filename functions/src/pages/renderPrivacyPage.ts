import type { Operator } from './operator';
import { escapeHtml, type Page } from './sendPage';

/** Describes what this code stores. Update it with each new collection, field or lifetime. */
export function renderPrivacyPage({ name, postalAddress, contactEmail }: Operator): Page {
  const contactLink = `<a href="mailto:${escapeHtml(contactEmail)}">${escapeHtml(contactEmail)}</a>`;
  const title = 'Tallystar privacy policy';
  const html = `<h1>${title}</h1>
<article>
<p>Tallystar is run by ${escapeHtml(name)}, ${escapeHtml(postalAddress)}. We store what the app needs to work. There are no ads or tracking, and we don't sell your data.</p>

<h2>What we store about you</h2>
<ul>
<li><b>Your account:</b> your email address, name and avatar, a hash of your password if you set one, and when you signed up and last signed in.</li>
<li><b>Your settings:</b> reminders, notification choices, the people you block, how far you have read each chat, and a random token for your device.</li>
<li><b>Your subscription:</b> which store sold it, the store's purchase reference and its dates. We never see your card.</li>
</ul>

<h2>What your groups see</h2>
<p>We store these too. Everyone in a group can see them, and its admins can export the star history, task results and totals. Nobody in a group sees your email address.</p>
<ul>
<li>Your name, avatar, role and the days you are away.</li>
<li>Tasks, who they are assigned to, what was done, late or missed, and the streaks and daily totals that follow from that.</li>
<li>Stars, rewards, goals and contributions, with the notes that admins add.</li>
<li>Messages and photos. We remove the location and other camera details from every photo.</li>
<li>The group's time zone, and which items members have added to a calendar.</li>
</ul>
<p>Someone with an invitation sees the group's name, its creator's name and its number of members before joining.</p>

<h2>Children</h2>
<p>An admin can add a child profile, after confirming that they are the parent or have the parent's permission. It has a name and an avatar, and no email address, password or date of birth. We also store which admin added it and when, and when each of its devices was paired. The child's tasks, stars, messages and photos are stored like any member's, in that one group. Crash reporting is off while a child is using the app. The profile is deleted when the group's creator removes the child or deletes the group. A parent can also write to us.</p>

<h2>What stays on your device</h2>
<p>A copy of your lists and photos for use offline, drafts, unsent items and a hash of your PIN. Signing out erases them. The app uses the camera, your photos and your calendar only for what you ask it to do, and never uploads your calendar.</p>

<h2>How long we keep it</h2>
<ul>
<li>Your account and your groups: until they are deleted.</li>
<li>Activity notifications: 60 days.</li>
<li>Records that keep an action from running twice, purchases that the store has not confirmed, and photos that nothing uses: about 30 days.</li>
<li>The address that we emailed a code to, with a hash of the code: 7 days.</li>
<li>Attempt counters, under a hash of your email address, IP address or account: about a day.</li>
<li>Reports of messages, with who reported whom and a copy of the text for us to review: 90 days.</li>
</ul>

<h2>Who handles it for us</h2>
<p>Google's Firebase runs our sign-in, database and servers, whose logs record IP addresses. It also receives crash and error reports, with your device's model, system version and an installation id, but none of your text. Our email provider delivers your codes. Apple or Google takes subscription payments.</p>

<h2>Deleting your account</h2>
<p>In the app, open Profile and tap Delete account, or <a href="serveDeletionPage">delete it on the web</a>. This erases your login, name, messages, photos, settings and purchase records. Your groups keep the tasks, rewards and notes that you wrote for them, and your task and star history under “Former member”. It doesn't cancel a subscription: do that in the store.</p>

<h2>Your rights</h2>
<p>To get a copy of your data, correct it or object to its use, write to ${contactLink}. You can also complain to your data protection authority.</p>
</article>`;
  return { title, html };
}
