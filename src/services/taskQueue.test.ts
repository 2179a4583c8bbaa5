import { createTaskQueue } from './taskQueue';

test('starts a task after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  await Promise.all(
    ['first', 'second'].map((name) =>
      enqueueTask(async () => {
        events.push(`${name} started`);
        await Promise.resolve();
        events.push(`${name} finished`);
      }),
    ),
  );

  expect(events).toEqual(['first started', 'first finished', 'second started', 'second finished']);
});

test('a failed task does not block the next one', async () => {
  const enqueueTask = createTaskQueue();
  const nextTask = jest.fn(async () => {});

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Injected failure'))),
    enqueueTask(nextTask),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(nextTask).toHaveBeenCalledTimes(1);
});
