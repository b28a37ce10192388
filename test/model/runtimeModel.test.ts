import fc from 'fast-check';
import { createRuntimeProperty } from './createRuntimeProperty';

test('every invariant holds after random steps, faults and a recovery', async () => {
  await fc.assert(createRuntimeProperty(), {
    seed: 1,
    numRuns: 60,
    unbiased: true,
  });
});
