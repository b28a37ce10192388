import fc from 'fast-check';
import type { Simulation } from '../createSimulation';

export interface Step {
  run(simulation: Simulation): void | Promise<void>;
  /** A failure report prints it. */
  toString(): string;
}

export type WeightedStep = fc.WeightedArbitrary<Step>;

/** Picks one of the items that exist when the step runs. */
export const indexArbitrary = fc.nat(99);

export function pickItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

export function defineStep<Args>(
  name: string,
  weight: number,
  argArbitraries: { [Key in keyof Args]: fc.Arbitrary<Args[Key]> },
  runStep: (simulation: Simulation, args: Args) => void | Promise<void>,
): WeightedStep {
  const arbitrary = fc.record<Args>(argArbitraries).map(args => ({
    run: (simulation: Simulation) => runStep(simulation, args),
    toString: () => `${name} ${JSON.stringify(args)}`,
  }));
  return { weight, arbitrary };
}
