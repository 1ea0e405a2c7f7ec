import { buildRewardSchema } from '../rewards';
import { taskFieldsSchema } from '../tasks';
import { listRewardTemplates } from './rewardTemplateCatalog';
import { TASK_TEMPLATE_CATALOG } from './taskTemplateCatalog';

it('has 20 task templates and 10 reward templates', () => {
  expect(TASK_TEMPLATE_CATALOG).toHaveLength(20);
  expect(listRewardTemplates(true)).toHaveLength(10);
});

it.each(TASK_TEMPLATE_CATALOG)('task template $id passes its schema unchanged', ({ fields }) => {
  expect(taskFieldsSchema.parse(fields)).toEqual(fields);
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
