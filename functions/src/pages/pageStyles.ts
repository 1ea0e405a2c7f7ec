/** The colors and radii are those of the app's default theme. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #F6F9F7; --surface: #FFFFFF; --border: #E5E7EB;
  --text: #111827; --secondary-text: #5B6472; --danger: #B91C1C;
  --primary: #047857; --on-primary: #FFFFFF; --tint: #D1FAE5; --on-tint: #065F46;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0B110D; --surface: #15201A; --border: #273F32;
    --text: #F9FAFB; --secondary-text: #9CA3AF; --danger: #FCA5A5;
    --primary: #34D399; --on-primary: #0B110D; --tint: #064E3B; --on-tint: #D1FAE5;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 20px;
  background: var(--background); color: var(--text);
  font: 500 0.9375rem/1.5 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
}
main, section, form, article { display: grid; gap: 12px; }
[hidden] { display: none; }
main {
  width: 100%; max-width: 400px; padding: 32px 20px;
  border: 1px solid var(--border); border-radius: 32px; background: var(--surface);
}
svg {
  justify-self: center; width: 80px; height: 80px; padding: 16px;
  border-radius: 24px; background: var(--tint);
}
h1 { font-size: 1.375rem; font-weight: 800; line-height: 1.25; text-wrap: balance; }
p, small { color: var(--secondary-text); text-wrap: balance; }
small { font-size: 0.8125rem; }
a { color: var(--primary); }
.button, button {
  margin: 8px 0; padding: 14px; border: 0; border-radius: 16px; background: var(--primary);
  color: var(--on-primary); font: 700 1rem/1.5 system-ui, sans-serif; text-decoration: none;
}
.button:active, button:active { opacity: 0.8; }
.button.secondary { background: var(--tint); color: var(--on-tint); }
.button.text, button.text { margin: -8px 0; background: none; color: var(--primary); }
nav { display: flex; flex-wrap: wrap; gap: 12px; }
nav .button { flex: auto; margin: 0; padding-inline: 4px; }
button.danger { background: var(--danger); }
label { display: grid; gap: 4px; font-weight: 700; text-align: left; }
label.checkbox { display: flex; gap: 12px; align-items: center; min-height: 44px; font-weight: 500; }
input {
  width: 100%; padding: 14px; border: 1px solid var(--secondary-text); border-radius: 16px;
  background: var(--surface); color: var(--text); font: 500 1rem system-ui, sans-serif;
}
input[type=checkbox] { flex: none; width: 24px; height: 24px; accent-color: var(--danger); }
[role=alert] { color: var(--danger); font-weight: 700; }
main:has(article) { max-width: 680px; }
article { text-align: left; }
article p, li { color: var(--text); font-weight: 400; text-wrap: wrap; }
h2 { margin-top: 12px; font-size: 1.0625rem; font-weight: 800; }
ul { display: grid; gap: 6px; padding-left: 20px; }
code {
  padding: 14px 8px; border-radius: 16px; background: var(--tint); color: var(--on-tint);
  font: 700 1.125rem ui-monospace, monospace; -webkit-user-select: all; user-select: all;
}
`;
