import { createTimerStarter } from './timers';

let controller;

beforeEach(() => {
  controller = new AbortController();
});

it('adds one abort listener for 20 timers', () => {
  const addEventListener = jest.spyOn(controller.signal, 'addEventListener');
  const startTimer = createTimerStarter(controller.signal);

  for (let index = 0; index < 20; index += 1) {
    startTimer(1000, jest.fn());
  }

  expect(addEventListener).toHaveBeenCalledTimes(1);
});

it('cancels a pending timer when the signal aborts', () => {
  createTimerStarter(controller.signal)(1000, jest.fn());

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});

it('starts no timer after the signal has aborted', () => {
  controller.abort();

  createTimerStarter(controller.signal)(1000, jest.fn());

  expect(jest.getTimerCount()).toBe(0);
});
