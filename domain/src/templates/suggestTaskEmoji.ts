import { DEFAULT_TASK_EMOJI } from '../tasks';

/** The first match wins, so objects come before actions: "Wash the car" is about a car. */
const KEYWORDS_BY_EMOJI: Record<string, string> = {
  '🦷': 'teeth tooth floss dentist',
  '🐶': 'dog puppy',
  '🐱': 'cat kitten litter',
  '🐟': 'fish aquarium',
  '🐹': 'hamster rabbit guinea pet cage',
  '🚗': 'car carpool drive garage',
  '🚲': 'bike bicycle',
  '🛏️': 'bed bedding sheet pillow',
  '🌙': 'bedtime pajama pyjama',
  '🍽️': 'dish dishwasher table plate',
  '♻️': 'recycle recycling bottle compost',
  '🗑️': 'bin trash rubbish garbage',
  '🚽': 'toilet',
  '🛁': 'bath bathroom shower',
  '🧺': 'laundry towel fold',
  '👕': 'clothes dressed iron ironing uniform',
  '👟': 'shoe boot',
  '🪴': 'plant flower',
  '🍂': 'leaves rake',
  '🌱': 'garden lawn grass mow weed',
  '❄️': 'snow fridge freezer defrost',
  '🪟': 'window',
  '🛒': 'shop shopping grocery groceries buy restock',
  '🎒': 'bag backpack schoolbag',
  '📚': 'homework read reading book study school',
  '🎹': 'piano guitar violin instrument music',
  '🏃': 'exercise run workout sport training',
  '🥪': 'lunch lunchbox snack sandwich',
  '🍳': 'cook cooking dinner breakfast bake meal',
  '💊': 'medicine vitamin pill',
  '✉️': 'mail letter email newsletter bill',
  '📞': 'call phone',
  '📦': 'box parcel package',
  '💡': 'bulb lamp light',
  '🔧': 'fix repair',
  '🧹': 'vacuum hoover sweep mop dust floor',
  '🧸': 'toy tidy bedroom',
  '🧽': 'clean wash wipe scrub kitchen',
};

function isFormOf(word: string, keyword: string): boolean {
  return [keyword, `${keyword}s`, `${keyword}es`].includes(word);
}

/** A picture for `title`, by which a member who cannot read recognizes the task. */
export function suggestTaskEmoji(title: string): string {
  const words = title.toLowerCase().split(/[^a-z]+/);
  const match = Object.entries(KEYWORDS_BY_EMOJI).find(([, keywords]) =>
    keywords.split(' ').some(keyword => words.some(word => isFormOf(word, keyword))),
  );
  return match?.[0] ?? DEFAULT_TASK_EMOJI;
}
