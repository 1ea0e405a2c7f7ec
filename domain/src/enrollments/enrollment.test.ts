import { appendHistoryEvent } from './enrollment';

it('drops the oldest event from a history of 100', () => {
  const history = Array.from({ length: 100 }, (_, index) => ({ at: index }));

  expect(appendHistoryEvent(history, { at: 100 })).toEqual([...history.slice(1), { at: 100 }]);
});
