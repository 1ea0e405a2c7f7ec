/** With the initial, these fill three rows of the picker. */
export const AVATAR_EMOJIS = '🦊 🦄 🐼 🦉 🐯 🐸 🐶 🐱 🐰 🐨 🦖 🐙 🦋 🤖 🚀 ⚽ 🌻'.split(' ');
