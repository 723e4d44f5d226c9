import { noop, range } from 'es-toolkit';

import { createBatchRunner, scaleProgress } from './progress';

test('scaleProgress maps a fraction onto the range of its step', () => {
  const onProgress = jest.fn();

  scaleProgress(onProgress, 0.5, 1)(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});

test('a batch runner reports the progress of all its calls together', async () => {
  const onProgress = jest.fn();
  const runInBatches = createBatchRunner(1000, onProgress);

  await runInBatches(range(600), noop);
  await runInBatches(range(400), noop);

  expect(onProgress.mock.calls).toEqual([[0.5], [0.6], [1]]);
});

test('a batch runner yields to the event loop between batches', async () => {
  const steps: string[] = [];
  setTimeout(() => steps.push('timer'), 0);

  await createBatchRunner(1000, noop)(range(1000), () => {
    steps.push('batch');
  });

  expect(steps).toEqual(['batch', 'timer', 'batch']);
});
