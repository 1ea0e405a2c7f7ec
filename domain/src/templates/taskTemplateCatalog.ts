import type { TaskTemplateFields, Template, TemplateCategory } from './template';

interface TaskDefinition extends Pick<TaskTemplateFields, 'emoji' | 'title' | 'stars'> {
  categories: TemplateCategory[];
  subtaskTitles: string[];
  maxEnrollees?: number;
  photoRequired?: boolean;
}

// One star is about two minutes of work.
const TASK_DEFINITIONS: Record<string, TaskDefinition> = {
  dishes: {
    emoji: '🍽️',
    title: 'Do the dishes',
    stars: 10,
    categories: ['family', 'flatShare'],
    subtaskTitles: ['Wash up', 'Dry and put away', 'Wipe the sink'],
  },
  bedroom: {
    emoji: '🧸',
    title: 'Tidy your room',
    stars: 10,
    categories: ['family'],
    maxEnrollees: 3,
    photoRequired: true,
    subtaskTitles: ['Make the bed', 'Put clothes away', 'Clear the floor and desk'],
  },
  trash: {
    emoji: '🗑️',
    title: 'Take out the trash',
    stars: 5,
    categories: ['family', 'flatShare'],
    subtaskTitles: ['Empty every bin', 'Put in new bags'],
  },
  homework: {
    emoji: '📚',
    title: 'Finish your homework',
    stars: 15,
    categories: ['family'],
    maxEnrollees: 3,
    subtaskTitles: ['Do every assignment', 'Pack your bag for tomorrow'],
  },
  kitchen: {
    emoji: '🧽',
    title: 'Clean the kitchen',
    stars: 20,
    categories: ['family', 'flatShare'],
    photoRequired: true,
    subtaskTitles: ['Empty the dishwasher', 'Wipe the counters', 'Mop the floor'],
  },
  laundry: {
    emoji: '🧺',
    title: 'Do the laundry',
    stars: 15,
    categories: ['family'],
    subtaskTitles: ['Sort and wash', 'Hang up or dry', 'Fold and put away'],
  },
  dog: {
    emoji: '🐶',
    title: 'Walk the dog',
    stars: 10,
    categories: ['family'],
    subtaskTitles: ['Walk for 20 minutes', 'Refill the water bowl'],
  },
  dinner: {
    emoji: '🍳',
    title: 'Cook dinner',
    stars: 25,
    categories: ['family', 'flatShare'],
    maxEnrollees: 2,
    subtaskTitles: ['Cook the meal', 'Set the table', 'Put leftovers away'],
  },
  plants: {
    emoji: '🪴',
    title: 'Water the plants',
    stars: 5,
    categories: ['family', 'flatShare'],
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
  bathroom: {
    emoji: '🛁',
    title: 'Clean the bathroom',
    stars: 25,
    categories: ['flatShare'],
    photoRequired: true,
    subtaskTitles: ['Scrub the toilet', 'Clean the shower', 'Wipe the sink', 'Mop the floor'],
  },
  vacuuming: {
    emoji: '🧹',
    title: 'Vacuum the shared rooms',
    stars: 15,
    categories: ['flatShare'],
    subtaskTitles: ['Living room', 'Kitchen', 'Hallway'],
  },
  groceries: {
    emoji: '🛒',
    title: 'Restock the basics',
    stars: 20,
    categories: ['flatShare'],
    subtaskTitles: ['Check what is running low', 'Go shopping', 'Put everything away'],
  },
  recycling: {
    emoji: '♻️',
    title: 'Drop off the recycling',
    stars: 10,
    categories: ['flatShare'],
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

function buildTaskFields({
  emoji,
  title,
  stars,
  subtaskTitles,
  maxEnrollees = 1,
  photoRequired = false,
}: TaskDefinition): TaskTemplateFields {
  return {
    emoji,
    title,
    description: '',
    stars,
    deadline: null,
    maxEnrollees,
    photoRequired,
    subtasks: subtaskTitles.map((subtaskTitle, index) => ({
      id: `subtask-${index + 1}`,
      title: subtaskTitle,
      photoRequired: false,
    })),
  };
}

export const TASK_TEMPLATE_CATALOG: Template<TaskTemplateFields>[] = Object.entries(
  TASK_DEFINITIONS,
).map(([id, definition]) => ({
  id,
  categories: definition.categories,
  fields: buildTaskFields(definition),
}));
