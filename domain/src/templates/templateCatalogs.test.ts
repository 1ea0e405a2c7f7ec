import { buildGroup } from '../../../tests/support/buildGroup';
import { buildRewardSchema } from '../rewards';
import { taskFieldsSchema } from '../tasks';
import { buildTaskFromTemplate } from './buildTaskFromTemplate';
import { listRewardTemplates } from './rewardTemplateCatalog';
import { TASK_TEMPLATE_CATALOG } from './taskTemplateCatalog';

const FRIDAY_NOON = Date.parse('2027-01-08T12:00');

it.each(TASK_TEMPLATE_CATALOG)('task template $id passes its schema unchanged', ({ fields }) => {
  const task = buildTaskFromTemplate(fields, buildGroup(), FRIDAY_NOON);

  expect(taskFieldsSchema.parse(task)).toEqual(task);
});

it.each([
  ['dishes', 'daily', '2027-01-08T21:00'],
  ['bed', 'daily', '2027-01-09T09:00'],
  ['trash', 'weekly', '2027-01-10T19:00'],
])('schedules template %s %s from %s', (templateId, frequency, expectedDeadline) => {
  const { fields } = TASK_TEMPLATE_CATALOG.find(({ id }) => id === templateId);

  expect(buildTaskFromTemplate(fields, buildGroup(), FRIDAY_NOON)).toMatchObject({
    deadline: Date.parse(expectedDeadline),
    recurrence: { frequency, timeZone: 'Europe/Berlin' },
  });
});

it.each(listRewardTemplates(true))(
  'reward template $id passes its schema unchanged',
  ({ fields }) => {
    expect(buildRewardSchema(Date.now()).parse(fields)).toEqual(fields);
  },
);

it('offers a free group no group reward', () => {
  const rewardTypes = listRewardTemplates(false).map(({ fields }) => fields.type);

  expect(new Set(rewardTypes)).toEqual(new Set(['individual']));
});

it.each(['family', 'flatShare', 'club'])(
  'offers a free %s at least 5 tasks and 3 rewards',
  category => {
    const isInCategory = ({ categories }) => categories.includes(category);

    expect(TASK_TEMPLATE_CATALOG.filter(isInCategory).length).toBeGreaterThanOrEqual(5);
    expect(listRewardTemplates(false).filter(isInCategory).length).toBeGreaterThanOrEqual(3);
  },
);
