import type { TaskTemplateFields, TemplateCategory, TemplateSchedule } from './template';

export interface TaskDefinition extends Pick<TaskTemplateFields, 'emoji' | 'title' | 'stars'> {
  categories: TemplateCategory[];
  schedule?: TemplateSchedule;
  subtaskTitles?: string[];
  maxEnrollees?: number;
  photoRequired?: boolean;
}

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const SCHOOL_NIGHTS = [1, 2, 3, 4, 7];
const SATURDAYS = [6];
const SUNDAYS = [7];

function buildDailySchedule(hour: number): TemplateSchedule {
  return { frequency: 'daily', interval: 1, weekdays: [], hour };
}

function buildWeeklySchedule(weekdays: number[], hour: number, interval = 1): TemplateSchedule {
  return { frequency: 'weekly', interval, weekdays, hour };
}

// One star is about two minutes of work.
export const TASK_DEFINITIONS: Record<string, TaskDefinition> = {
  dishes: {
    emoji: '🍽️',
    title: 'Do the dishes',
    stars: 10,
    categories: ['family', 'flatShare'],
    schedule: buildDailySchedule(21),
    subtaskTitles: ['Wash up', 'Dry and put away', 'Wipe the sink'],
  },
  trash: {
    emoji: '🗑️',
    title: 'Take out the trash',
    stars: 5,
    categories: ['family', 'flatShare'],
    schedule: buildWeeklySchedule(SUNDAYS, 19),
    subtaskTitles: ['Empty every bin', 'Put in new bags'],
  },
  kitchen: {
    emoji: '🧽',
    title: 'Clean the kitchen',
    stars: 20,
    categories: ['family', 'flatShare'],
    schedule: buildWeeklySchedule(SATURDAYS, 18),
    photoRequired: true,
    subtaskTitles: ['Empty the dishwasher', 'Wipe the counters', 'Mop the floor'],
  },
  laundry: {
    emoji: '🧺',
    title: 'Do the laundry',
    stars: 15,
    categories: ['family'],
    schedule: buildWeeklySchedule(SUNDAYS, 18),
    subtaskTitles: ['Sort and wash', 'Hang up or dry', 'Fold and put away'],
  },
  dog: {
    emoji: '🐶',
    title: 'Walk the dog',
    stars: 10,
    categories: ['family'],
    schedule: buildDailySchedule(19),
    subtaskTitles: ['Walk for 20 minutes', 'Refill the water bowl'],
  },
  dinner: {
    emoji: '🍳',
    title: 'Cook dinner',
    stars: 25,
    categories: ['family', 'flatShare'],
    schedule: buildDailySchedule(19),
    maxEnrollees: 2,
    subtaskTitles: ['Cook the meal', 'Set the table', 'Put leftovers away'],
  },
  plants: {
    emoji: '🪴',
    title: 'Water the plants',
    stars: 5,
    categories: ['family', 'flatShare'],
    schedule: buildWeeklySchedule(SUNDAYS, 18),
    subtaskTitles: ['Water every pot', 'Pick off dead leaves'],
  },
  car: {
    emoji: '🚗',
    title: 'Wash the car',
    stars: 30,
    categories: ['family'],
    maxEnrollees: 2,
    photoRequired: true,
    subtaskTitles: ['Wash the outside', 'Clean the windows', 'Vacuum the inside'],
  },
  bed: {
    emoji: '🛏️',
    title: 'Make your bed',
    stars: 2,
    categories: ['children'],
    schedule: buildDailySchedule(9),
    maxEnrollees: 3,
  },
  morningTeeth: {
    emoji: '🦷',
    title: 'Brush your teeth (morning)',
    stars: 1,
    categories: ['children'],
    schedule: buildDailySchedule(9),
    maxEnrollees: 3,
  },
  clothes: {
    emoji: '👕',
    title: 'Get dressed by yourself',
    stars: 2,
    categories: ['children'],
    schedule: buildWeeklySchedule(SCHOOL_DAYS, 8),
    maxEnrollees: 3,
  },
  pet: {
    emoji: '🐱',
    title: 'Feed the pet',
    stars: 3,
    categories: ['children'],
    schedule: buildDailySchedule(18),
  },
  table: {
    emoji: '🍽️',
    title: 'Set the table',
    stars: 3,
    categories: ['children'],
    schedule: buildDailySchedule(18),
  },
  toys: {
    emoji: '🧸',
    title: 'Put your toys away',
    stars: 3,
    categories: ['children'],
    schedule: buildDailySchedule(19),
    maxEnrollees: 3,
  },
  reading: {
    emoji: '📚',
    title: 'Read for 15 minutes',
    stars: 5,
    categories: ['children'],
    schedule: buildDailySchedule(20),
    maxEnrollees: 3,
  },
  schoolBag: {
    emoji: '🎒',
    title: 'Pack your school bag',
    stars: 2,
    categories: ['children'],
    schedule: buildWeeklySchedule(SCHOOL_NIGHTS, 20),
    maxEnrollees: 3,
  },
  eveningTeeth: {
    emoji: '🌙',
    title: 'Brush your teeth (bedtime)',
    stars: 1,
    categories: ['children'],
    schedule: buildDailySchedule(21),
    maxEnrollees: 3,
  },
  homework: {
    emoji: '📚',
    title: 'Finish your homework',
    stars: 15,
    categories: ['children'],
    schedule: buildWeeklySchedule(SCHOOL_DAYS, 18),
    maxEnrollees: 3,
    subtaskTitles: ['Do every assignment', 'Pack your bag for tomorrow'],
  },
  bedroom: {
    emoji: '🧸',
    title: 'Tidy your room',
    stars: 10,
    categories: ['children'],
    schedule: buildWeeklySchedule(SATURDAYS, 18),
    maxEnrollees: 3,
    photoRequired: true,
    subtaskTitles: ['Make the bed', 'Put clothes away', 'Clear the floor and desk'],
  },
  bathroom: {
    emoji: '🛁',
    title: 'Clean the bathroom',
    stars: 25,
    categories: ['flatShare'],
    schedule: buildWeeklySchedule(SUNDAYS, 18),
    photoRequired: true,
    subtaskTitles: ['Scrub the toilet', 'Clean the shower', 'Wipe the sink', 'Mop the floor'],
  },
  vacuuming: {
    emoji: '🧹',
    title: 'Vacuum the shared rooms',
    stars: 15,
    categories: ['flatShare'],
    schedule: buildWeeklySchedule(SATURDAYS, 18),
    subtaskTitles: ['Living room', 'Kitchen', 'Hallway'],
  },
  groceries: {
    emoji: '🛒',
    title: 'Restock the basics',
    stars: 20,
    categories: ['flatShare'],
    schedule: buildWeeklySchedule(SATURDAYS, 18),
    subtaskTitles: ['Check what is running low', 'Go shopping', 'Put everything away'],
  },
  recycling: {
    emoji: '♻️',
    title: 'Drop off the recycling',
    stars: 10,
    categories: ['flatShare'],
    schedule: buildWeeklySchedule(SATURDAYS, 18, 2),
    subtaskTitles: ['Paper and cardboard', 'Glass', 'Cans and plastic'],
  },
  setup: {
    emoji: '📦',
    title: 'Set up for the meeting',
    stars: 15,
    categories: ['club'],
    maxEnrollees: 3,
    subtaskTitles: ['Open up', 'Put out tables and chairs', 'Get the equipment ready'],
  },
  cleanup: {
    emoji: '🧹',
    title: 'Clean up afterwards',
    stars: 15,
    categories: ['club'],
    maxEnrollees: 3,
    photoRequired: true,
    subtaskTitles: ['Put the equipment away', 'Sweep the floor', 'Lights off and lock up'],
  },
  snacks: {
    emoji: '🥪',
    title: 'Bring snacks and drinks',
    stars: 20,
    categories: ['club'],
    maxEnrollees: 2,
    subtaskTitles: ['Ask about allergies', 'Bring enough for everyone'],
  },
  equipment: {
    emoji: '🔧',
    title: 'Check the equipment',
    stars: 20,
    categories: ['club'],
    subtaskTitles: ['Count everything', 'Fix what you can', 'Report what needs replacing'],
  },
  carpool: {
    emoji: '🚗',
    title: 'Drive the carpool',
    stars: 30,
    categories: ['club'],
    maxEnrollees: 3,
    subtaskTitles: ['Agree on a pickup time', 'Drive there', 'Bring everyone home'],
  },
  newsletter: {
    emoji: '✉️',
    title: 'Write the newsletter',
    stars: 30,
    categories: ['club'],
    subtaskTitles: ['Collect news and dates', 'Write it up', 'Send it to everyone'],
  },
};
