import type { RewardTemplateFields, Template, TemplateCategory } from './template';

interface RewardDefinition extends Pick<
  RewardTemplateFields,
  'type' | 'emoji' | 'title' | 'description' | 'cost'
> {
  categories: TemplateCategory[];
}

// None pays cash, since a sensible amount depends on the currency.
const REWARD_DEFINITIONS: Record<string, RewardDefinition> = {
  screenTime: {
    type: 'individual',
    emoji: '🎮',
    title: 'Extra hour of screen time',
    description: 'One more hour of games or videos.',
    cost: 30,
    categories: ['family'],
  },
  movie: {
    type: 'individual',
    emoji: '🍿',
    title: 'Pick the movie',
    description: 'You choose what everyone watches next.',
    cost: 25,
    categories: ['family', 'flatShare'],
  },
  iceCream: {
    type: 'individual',
    emoji: '🍦',
    title: 'Ice cream treat',
    description: 'Any flavor you like.',
    cost: 40,
    categories: ['family', 'club'],
  },
  lateBedtime: {
    type: 'individual',
    emoji: '🌙',
    title: 'Stay up late',
    description: 'An hour past bedtime on a weekend night.',
    cost: 50,
    categories: ['family'],
  },
  dinner: {
    type: 'individual',
    emoji: '🍔',
    title: 'Choose dinner',
    description: 'Your favorite meal, cooked by someone else.',
    cost: 60,
    categories: ['family', 'flatShare'],
  },
  skippedTurn: {
    type: 'individual',
    emoji: '🛋️',
    title: 'Skip your next turn',
    description: 'Someone else covers one of your jobs.',
    cost: 50,
    categories: ['family', 'flatShare', 'club'],
  },
  coffee: {
    type: 'individual',
    emoji: '☕',
    title: 'Coffee on us',
    description: 'A drink of your choice, paid for by the group.',
    cost: 40,
    categories: ['flatShare', 'club'],
  },
  playlist: {
    type: 'individual',
    emoji: '🎧',
    title: 'Choose the music',
    description: 'Your playlist for a whole evening.',
    cost: 20,
    categories: ['flatShare', 'club'],
  },
  pizzaNight: {
    type: 'group',
    emoji: '🍕',
    title: 'Pizza night',
    description: 'Pizza for everyone, and nobody cooks.',
    cost: 200,
    categories: ['family', 'flatShare', 'club'],
  },
  dayTrip: {
    type: 'group',
    emoji: '🎢',
    title: 'Day trip',
    description: 'A day out together, wherever the group decides.',
    cost: 500,
    categories: ['family', 'flatShare', 'club'],
  },
};

const REWARD_TEMPLATE_CATALOG: Template<RewardTemplateFields>[] = Object.entries(
  REWARD_DEFINITIONS,
).map(([id, { categories, ...fields }]) => ({
  id,
  categories,
  fields: {
    ...fields,
    expiresAt: null,
    stock: null,
    isCash: false,
    cashAmount: null,
    currency: null,
    eligibleUserIds: null,
  },
}));

/** The templates that a group can save. Group rewards need the premium plan. */
export function listRewardTemplates(isPremium: boolean): Template<RewardTemplateFields>[] {
  return REWARD_TEMPLATE_CATALOG.filter(({ fields }) => isPremium || fields.type === 'individual');
}
