import { act } from '@testing-library/react-native';
import { renderScreen } from '../../tests/support/renderScreen';
import { rootNavigationRef } from './navigationRef';
import { pushRoute } from './pushRoute';

function listRouteParams() {
  return rootNavigationRef.getRootState().routes.map(({ params }) => params);
}

it('keeps an open screen of the same name below the new one', async () => {
  await renderScreen(() => null, { params: { taskId: 'task-1' } });

  act(() => pushRoute({ name: 'ScreenUnderTest', params: { taskId: 'task-2' } }));

  expect(listRouteParams()).toEqual([{ taskId: 'task-1' }, { taskId: 'task-2' }]);
});

it('does not repeat the top route', async () => {
  await renderScreen(() => null, { params: { taskId: 'task-1' } });

  act(() => pushRoute({ name: 'ScreenUnderTest', params: { taskId: 'task-1' } }));

  expect(listRouteParams()).toEqual([{ taskId: 'task-1' }]);
});
