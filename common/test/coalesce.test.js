import { coalesce } from '../coalesce.js';

const nextTurn = () => new Promise(setImmediate);

function manualTask() {
  const runs = [];
  const run = coalesce(() => new Promise((resolve, reject) => runs.push({ resolve, reject })));
  return { runs, run };
}

test('calls made during a run share one more run', async () => {
  const { runs, run } = manualTask();
  const first = run();
  await nextTurn();
  const later = [run(), run()];
  await nextTurn();
  expect(runs).toHaveLength(1);

  runs[0].resolve('first');
  await nextTurn();
  runs[1].resolve('second');
  expect(await Promise.all([first, ...later])).toEqual(['first', 'second', 'second']);
  expect(runs).toHaveLength(2);
});

test('a failed run does not stop the next', async () => {
  const { runs, run } = manualTask();
  const first = run();
  await nextTurn();
  const second = run();
  runs[0].reject(new Error('broken'));
  await expect(first).rejects.toThrow('broken');

  await nextTurn();
  runs[1].resolve('fine');
  expect(await second).toBe('fine');
});
