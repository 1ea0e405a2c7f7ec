export type EmojiSubject = 'group' | 'task' | 'reward';

function splitRows(...rows: string[]): string[] {
  return rows.flatMap(row => row.split(' '));
}

export const EMOJI_SETS: Record<EmojiSubject, string[]> = {
  group: splitRows(
    '🏡 🏠 🏢 🛋️ 🔑 ❤️',
    '🌱 🌻 🌳 ⛺ 🏔️ 🏖️',
    '⚽ 🏀 🎾 🏊 🚴 🥋',
    '🎸 🎭 🎨 📚 🎓 🎲',
    '🐶 🐱 🦊 🐝 🚀 🌈',
  ),
  task: splitRows(
    '📋 🍳 🍽️ 🧽 🧹 🧺',
    '🛏️ 🛁 🚽 🗑️ ♻️ 👕',
    '🪴 🌱 🍂 ❄️ 🚗 🚲',
    '🛒 🥪 🐶 🐱 🐟 🧸',
    '📚 ✏️ 🎒 🎹 🏃 🦷',
    '🔧 💡 📦 ✉️ 📞 💻',
  ),
  reward: splitRows(
    '🎁 💵 🏆 🎟️ 🛍️ 👑',
    '🎮 📱 📺 🍿 🎬 🎧',
    '🍕 🍔 🍦 🍰 🍫 ☕',
    '🎢 🏖️ ⛺ ✈️ 🎳 🏊',
    '🧸 🎨 📚 🚲 ⚽ 🎲',
    '😴 🌙 🛋️ 🎉 🐶 🦁',
  ),
};
