import { setImmediate } from 'node:timers/promises';
import { createKeyedQueue } from './createKeyedQueue';

describe('createKeyedQueue', () => {
  it('starts an operation when the previous one of its key has finished', async () => {
    const enqueue = createKeyedQueue();
    const events = [];

    await Promise.all([
      enqueue('reward-1', () => setImmediate().then(() => events.push('first finished'))),
      enqueue('reward-1', async () => events.push('second started')),
    ]);

    expect(events).toEqual(['first finished', 'second started']);
  });

  it('does not delay an operation of another key', async () => {
    const enqueue = createKeyedQueue();
    void enqueue('reward-1', () => new Promise(() => {}));

    expect(await enqueue('reward-2', async () => 'result')).toBe('result');
  });

  it('continues after a rejected operation', async () => {
    const enqueue = createKeyedQueue();

    const results = await Promise.allSettled([
      enqueue('reward-1', () => Promise.reject(new Error('Rejected'))),
      enqueue('reward-1', async () => 'result'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
  });
});
