/** Usage: npm run test:soak -- [--seed N] [--runs N] [--path PATH] */
import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { createRuntimeProperty } from './createRuntimeProperty';

async function runSoak(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(Date.now() % 2 ** 31) },
      runs: { type: 'string', default: '10000' },
      path: { type: 'string' },
    },
  });
  console.log(`Running ${values.runs} sequences with seed ${values.seed}`);
  const result = await fc.check(createRuntimeProperty(), {
    seed: Number(values.seed),
    numRuns: Number(values.runs),
    ...(values.path && { path: values.path, endOnFailure: true }),
    // Unbiased, the first sequences are as long and varied as the later ones.
    unbiased: true,
  });
  if (!result.failed) {
    console.log(`${result.numRuns} sequences passed`);
    return;
  }
  console.error(fc.defaultReportMessage(result));
  console.error(result.errorInstance);
  console.error(
    `Reproduce with: npm run test:soak -- --seed ${result.seed} --path ${result.counterexamplePath}`,
  );
  process.exitCode = 1;
}

void runSoak();
